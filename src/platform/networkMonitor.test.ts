import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function reportConnection(isConnected) {
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
}

test('turns off the reachability probe', () => {
  createNetworkMonitor();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
  const monitor = createNetworkMonitor();

  reportConnection(isConnected);

  expect(monitor.isOnline()).toBe(expected);
});

test('notifies only when the value changes', () => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  [true, false, false, true].forEach(reportConnection);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
