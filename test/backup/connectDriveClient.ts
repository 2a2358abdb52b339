import { createDriveBackupStore } from "@ringlet/mobile/src/adapters/googleDrive/createDriveBackupStore";
import { DRIVE_TIMING } from "@ringlet/mobile/src/adapters/googleDrive/driveConfig";
import { startDriveServer } from "./startDriveServer";

/** Returns the production client, without retry delays, and the loopback server that it uses. */
export async function connectDriveClient(timing: Partial<typeof DRIVE_TIMING> = {}) {
  const server = await startDriveServer();
  let tokenIndex = 0;
  const backupStore = createDriveBackupStore({
    ...DRIVE_TIMING,
    retryDelaysMs: DRIVE_TIMING.retryDelaysMs.map(() => 0),
    ...timing,
    baseUrl: server.baseUrl,
    tokenProvider: {
      getAccessToken: async () => `token-${tokenIndex}`,
      async invalidateAccessToken() {
        tokenIndex += 1;
      },
    },
  });
  return { backupStore, server };
}
