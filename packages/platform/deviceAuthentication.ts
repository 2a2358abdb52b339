/** The device's own lock: biometrics, or its PIN, pattern or password. */
export type DeviceAuthentication = {
  hasDeviceLock(): Promise<boolean>;
  /** Shows the system prompt. Resolves to false when the user cancels or is not recognised. */
  authenticateUser(promptMessage: string): Promise<boolean>;
};
