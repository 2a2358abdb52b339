import { BackupError } from "@ringlet/domain/backup/backupError";
import type { BackupMetadata } from "@ringlet/platform/backupStore";
import { UnreadableKeyError } from "../dataTransfer/exportKey";
import { createExportBytes } from "../dataTransfer/exportThunks";
import type { ProgressListener } from "../dataTransfer/progress";
import { deviceStateChanged } from "../settings/deviceStateSlice";
import type { AppThunk } from "../storeTypes";
import { assertBackupSize } from "./assertBackupSize";

/** The progress at which the file is ready and its upload starts. */
const UPLOAD_START = 0.2;

function throwExportError(error: unknown): never {
  if (!(error instanceof UnreadableKeyError)) throw error;
  throw new BackupError("unreadableKey", error.message, { cause: error });
}

/** Uploads an export as a new backup. A file that is too large to restore is not uploaded. */
export function createBackup(onProgress?: ProgressListener): AppThunk<Promise<BackupMetadata>> {
  return async (dispatch, _getState, { backupStore }) => {
    const { bytes, isEncrypted } = await dispatch(
      createExportBytes((progress) => onProgress?.(progress * UPLOAD_START)),
    ).catch(throwExportError);
    assertBackupSize(bytes.length);

    onProgress?.(UPLOAD_START);
    const backup = await backupStore.upload(bytes, {
      encrypted: isEncrypted,
      onProgress: (progress) => onProgress?.(UPLOAD_START + progress * (1 - UPLOAD_START)),
    });
    dispatch(deviceStateChanged({ lastBackupAt: backup.createdAt }));
    return backup;
  };
}

/** Sets `lastBackupAt` from `backups`, which is the whole list, newest first. */
export function recordLatestBackup(backups: readonly BackupMetadata[]): AppThunk {
  return (dispatch) => {
    dispatch(deviceStateChanged({ lastBackupAt: backups[0]?.createdAt ?? null }));
  };
}
