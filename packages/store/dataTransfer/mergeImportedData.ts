import { joinRows, splitIntoRows } from "../persistence/userDataRows";
import type { UserData } from "../userData";
import type { ImportFile } from "./openImportFile";

/** Returns the data of `file` with the device-bound fields of `currentData`, as a load returns it. */
export function mergeImportedData(
  { data, exportKey }: ImportFile,
  currentData: UserData,
): UserData {
  const { ageConfirmed18 } = currentData.settings;
  // `adoptExportKey` stores `exportKey` later. If that fails, this flag prevents a plain export.
  const hasPassphrase = currentData.deviceState.hasPassphrase || exportKey !== null;
  const rows = splitIntoRows({
    ...data,
    // `noteDraft` would overwrite the imported note of its date.
    deviceState: { ...currentData.deviceState, hasPassphrase, noteDraft: null },
    settings: { ...data.settings, ageConfirmed18, onboarded: true },
  });
  return joinRows(rows);
}
