import type {
  BackupAuthorization,
  BackupAuthorizationStatus,
} from "@ringlet/platform/backupAuthorization";

/** Signs in without a prompt. */
export function createFakeBackupAuthorization(
  initialStatus: BackupAuthorizationStatus = "signedOut",
): BackupAuthorization {
  let status = initialStatus;

  return {
    getStatus: async () => status,
    async signIn() {
      status = "signedIn";
      return true;
    },
    async signOut() {
      if (status === "signedIn") status = "signedOut";
    },
  };
}
