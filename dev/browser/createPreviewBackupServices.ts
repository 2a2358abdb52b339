import { createFakeBackupAuthorization } from "../fakes/createFakeBackupAuthorization";
import { createFakeBackupStore, FAKE_BACKUP_MODES } from "../fakes/createFakeBackupStore";

/** The `backup` parameter is a mode of the fake store, or `notConfigured`. */
export function createPreviewBackupServices(parameters: URLSearchParams) {
  const value = parameters.get("backup");

  return {
    backupAuthorization: createFakeBackupAuthorization(
      value === "notConfigured" ? value : "signedOut",
    ),
    backupStore: createFakeBackupStore(FAKE_BACKUP_MODES.find((mode) => mode === value)),
  };
}
