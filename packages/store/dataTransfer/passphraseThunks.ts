import { deviceStateChanged } from "../settings/deviceStateSlice";
import type { AppThunk } from "../storeTypes";
import {
  deriveExportKey,
  type ExportKey,
  loadExportKey,
  SALT_BYTE_COUNT,
  saveExportKey,
  UnreadableKeyError,
} from "./exportKey";

export const MIN_PASSPHRASE_LENGTH = 8;

export type PassphraseStatus = "on" | "off" | "unreadable";

/** Resolves to null only when no passphrase is set. A lost key is an `UnreadableKeyError` too. */
export function loadActiveExportKey(): AppThunk<Promise<ExportKey | null>> {
  return async (_dispatch, getState, { secretStorage }) => {
    const exportKey = await loadExportKey(secretStorage);
    if (!exportKey && getState().data.deviceState.hasPassphrase) throw new UnreadableKeyError();
    return exportKey;
  };
}

export function loadPassphraseStatus(): AppThunk<Promise<PassphraseStatus>> {
  return async (dispatch) => {
    try {
      return (await dispatch(loadActiveExportKey())) ? "on" : "off";
    } catch {
      return "unreadable";
    }
  };
}

/** Stores a key derived from `passphrase` with a new salt. `passphrase` itself is never stored. */
export function setPassphrase(passphrase: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { cryptoProvider, secretStorage }) => {
    const salt = await cryptoProvider.createRandomBytes(SALT_BYTE_COUNT);
    await saveExportKey(secretStorage, await deriveExportKey(cryptoProvider, passphrase, salt));
    dispatch(deviceStateChanged({ hasPassphrase: true }));
  };
}

export function removePassphrase(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secretStorage }) => {
    await secretStorage.deleteSecret("exportKey");
    dispatch(deviceStateChanged({ hasPassphrase: false }));
  };
}
