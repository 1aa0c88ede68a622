import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { createDeviceAuthenticator } from './deviceAuthenticator';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  [SecurityLevel.NONE, false],
  [SecurityLevel.SECRET, true],
  [SecurityLevel.BIOMETRIC_WEAK, true],
  [SecurityLevel.BIOMETRIC_STRONG, true],
])('at security level %i isAvailable is %s', async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(level);

  expect(await createDeviceAuthenticator().isAvailable()).toBe(expected);
});

test('prompts with the passcode fallback left on', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  expect(await createDeviceAuthenticator().authenticate('Unlock')).toBe(true);
  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock' });
});

test('resolves to false when the prompt is cancelled', async () => {
  authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await createDeviceAuthenticator().authenticate('Unlock')).toBe(false);
});
