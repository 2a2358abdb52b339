import { createDriveAuthorization } from "./createDriveAuthorization";
import { createDriveBackupStore } from "./createDriveBackupStore";
import { DRIVE_TIMING } from "./driveConfig";

export function createDriveServices() {
  const backupAuthorization = createDriveAuthorization();
  const backupStore = createDriveBackupStore({
    ...DRIVE_TIMING,
    baseUrl: "https://www.googleapis.com",
    tokenProvider: backupAuthorization,
  });
  return { backupAuthorization, backupStore };
}
