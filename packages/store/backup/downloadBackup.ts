import type { BackupMetadata, BackupStore, TransferOptions } from "@ringlet/platform/backupStore";
import { assertBackupSize } from "./assertBackupSize";

/** Not a thunk, because the recovery screen has no store. */
export async function downloadBackup(
  backupStore: BackupStore,
  backup: BackupMetadata,
  options?: TransferOptions,
): Promise<Uint8Array> {
  assertBackupSize(backup.sizeBytes);
  return backupStore.download(backup.id, options);
}
