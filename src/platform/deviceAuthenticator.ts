import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { DeviceAuthenticator } from '@/lib/services/deviceAuthenticator';

export function createDeviceAuthenticator(): DeviceAuthenticator {
  return {
    // isEnrolledAsync covers biometrics only, and would leave a phone with a passcode unlocked.
    isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
    authenticate: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
  };
}
