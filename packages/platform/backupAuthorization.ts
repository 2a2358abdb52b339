/** `notConfigured` means that this build has no OAuth client id. */
export type BackupAuthorizationStatus = "notConfigured" | "signedOut" | "signedIn";

/** The user's sign-in to the cloud drive behind `BackupStore`. */
export type BackupAuthorization = {
  /** Needs no network. */
  getStatus(): Promise<BackupAuthorizationStatus>;
  /** Resolves to false when the user cancels. */
  signIn(): Promise<boolean>;
  /** Removes this device's credentials and keeps the backups. Works offline and in any status. */
  signOut(): Promise<void>;
};
