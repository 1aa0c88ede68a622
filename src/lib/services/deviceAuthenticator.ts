export interface DeviceAuthenticator {
  /** True when the device has a passcode, a pattern or enrolled biometrics. */
  isAvailable(): Promise<boolean>;
  /** Shows the system prompt. Resolves to false when it is cancelled or fails. */
  authenticate(promptMessage: string): Promise<boolean>;
}
