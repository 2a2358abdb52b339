import type { BackupAuthorization } from "@ringlet/platform/backupAuthorization";

export const DRIVE_APP_DATA_SCOPE = "https://www.googleapis.com/auth/drive.appdata";

export type AccessTokenProvider = {
  /** May return a cached token that has expired. */
  getAccessToken(): Promise<string>;
  /** Removes `accessToken` from the cache, so that the next `getAccessToken` obtains a new one. */
  invalidateAccessToken(accessToken: string): Promise<void>;
};

export type DriveAuthorization = BackupAuthorization & AccessTokenProvider;

async function rejectAsNotConfigured(): Promise<never> {
  throw new Error("This build has no Google client id; see docs/drive-setup.md");
}

export const notConfiguredAuthorization: DriveAuthorization = {
  getStatus: async () => "notConfigured",
  signIn: rejectAsNotConfigured,
  signOut: async () => {},
  getAccessToken: rejectAsNotConfigured,
  invalidateAccessToken: rejectAsNotConfigured,
};
