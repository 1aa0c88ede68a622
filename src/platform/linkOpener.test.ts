import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { createLinkOpener } from './linkOpener';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

test('hands an external link to the system', async () => {
  await createLinkOpener().openExternally('https://example.org/give');

  expect(openURL).toHaveBeenLastCalledWith('https://example.org/give');
});

test('shows an in-app link in the browser sheet', async () => {
  await createLinkOpener().openInApp('https://example.org');

  expect(openBrowserAsync).toHaveBeenLastCalledWith('https://example.org');
});

test("opens an encoded address in the system's maps app", async () => {
  const expectedPrefix = { ios: 'https://maps.apple.com/?q=', android: 'geo:0,0?q=' }[Platform.OS];

  await createLinkOpener().openMap('1 Lake & Hill');

  expect(openURL).toHaveBeenLastCalledWith(`${expectedPrefix}1%20Lake%20%26%20Hill`);
});
