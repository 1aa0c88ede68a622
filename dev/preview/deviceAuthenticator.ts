import type { DeviceAuthenticator } from '@/lib/services/deviceAuthenticator';

/**
 * Accepts every prompt. Setting `localStorage.deviceAuthentication` to 'refused' simulates a
 * cancelled prompt, and 'unavailable' a phone with no screen lock.
 */
export function createPreviewDeviceAuthenticator(): DeviceAuthenticator {
  return {
    isAvailable: async () => localStorage.getItem('deviceAuthentication') !== 'unavailable',
    authenticate: async () => localStorage.getItem('deviceAuthentication') === null,
  };
}
