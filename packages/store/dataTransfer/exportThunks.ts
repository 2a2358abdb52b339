import { toDateTime, toLocalDate } from "@ringlet/domain/dates/localDate";
import { deviceStateChanged } from "../settings/deviceStateSlice";
import type { AppThunk } from "../storeTypes";
import { createExportFile } from "./createExportFile";
import { MAX_FILE_SIZE_BYTES } from "./fileFormat";
import { loadActiveExportKey } from "./passphraseThunks";
import { createProgressReporter, type ProgressListener } from "./progress";

/**
 * Creates the file of an export or a backup, encrypted when a passphrase is set. Rejects with an
 * `UnreadableKeyError` when the passphrase's key cannot be read.
 */
export function createExportBytes(
  onProgress?: ProgressListener,
): AppThunk<Promise<{ bytes: Uint8Array; isEncrypted: boolean }>> {
  return async (dispatch, getState, { clock, cryptoProvider }) => {
    const exportKey = await dispatch(loadActiveExportKey());
    const bytes = await createExportFile(
      cryptoProvider,
      { data: getState().data, exportedAt: toDateTime(clock.getTimestamp()), exportKey },
      createProgressReporter(onProgress),
    );
    return { bytes, isEncrypted: exportKey !== null };
  };
}

/** Opens the share sheet with an export. `isImportable` is false above `MAX_FILE_SIZE_BYTES`. */
export function shareExport(
  onProgress?: ProgressListener,
): AppThunk<Promise<{ isImportable: boolean }>> {
  return async (dispatch, _getState, { clock, fileTransfer }) => {
    const timestamp = clock.getTimestamp();
    const { bytes, isEncrypted } = await dispatch(createExportBytes(onProgress));
    const fileName = `ringlet-${toLocalDate(timestamp)}${isEncrypted ? "-encrypted" : ""}.json`;
    await fileTransfer.shareFile(fileName, bytes);
    dispatch(deviceStateChanged({ lastExportAt: toDateTime(timestamp) }));
    return { isImportable: bytes.length <= MAX_FILE_SIZE_BYTES };
  };
}
