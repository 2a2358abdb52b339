import { BackupError } from "@ringlet/domain/backup/backupError";

const MAX_FILE_BYTES = 64 * 1024 * 1024;

/** Throws when an import would refuse a file of `sizeBytes`. */
export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new BackupError("tooLarge", `sizeBytes ${sizeBytes} exceeds ${MAX_FILE_BYTES}`);
  }
}
