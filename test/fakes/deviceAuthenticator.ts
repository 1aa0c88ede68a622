/** A phone with a screen lock, whose owner passes every prompt. */
export function createFakeDeviceAuthenticator() {
  return {
    isAvailable: jest.fn(async () => true),
    authenticate: jest.fn(async (_promptMessage) => true),
  };
}
