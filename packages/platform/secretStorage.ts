export const SECRET_KEYS = ["appLock", "exportKey", "driveRefreshToken"] as const;
export type SecretKey = (typeof SECRET_KEYS)[number];

/** Short values in the device's keychain or keystore. They never leave the device. */
export type SecretStorage = {
  getSecret(key: SecretKey): Promise<string | null>;
  setSecret(key: SecretKey, value: string): Promise<void>;
  deleteSecret(key: SecretKey): Promise<void>;
};
