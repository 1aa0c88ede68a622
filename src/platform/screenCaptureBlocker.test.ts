import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createScreenCaptureBlocker } from './screenCaptureBlocker';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('calls the app switcher functions on iOS only', async () => {
  const expectedCallCount = Platform.OS === 'ios' ? 1 : 0;
  const blocker = createScreenCaptureBlocker();

  await blocker.blockCapture();
  await blocker.allowCapture();

  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(expectedCallCount);
  expect(disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(expectedCallCount);
});

test('prevents capture once for two callers', async () => {
  const blocker = createScreenCaptureBlocker();

  await Promise.all([blocker.blockCapture(), blocker.blockCapture()]);

  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
});

test('allows capture only after the last caller does', async () => {
  const blocker = createScreenCaptureBlocker();
  await Promise.all([blocker.blockCapture(), blocker.blockCapture()]);

  await blocker.allowCapture();
  expect(allowScreenCaptureAsync).not.toHaveBeenCalled();

  await blocker.allowCapture();
  expect(allowScreenCaptureAsync).toHaveBeenCalledTimes(1);
});
