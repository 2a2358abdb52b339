import { BackupError } from "@ringlet/domain/backup/backupError";
import { MAX_FILE_SIZE_BYTES } from "../dataTransfer/fileFormat";

/** Throws when an import would refuse a file of `sizeBytes`. */
export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new BackupError("tooLarge", `sizeBytes ${sizeBytes} exceeds ${MAX_FILE_SIZE_BYTES}`);
  }
}
