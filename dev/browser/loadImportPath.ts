import { describeImportError } from "@ringlet/mobile/src/components/common/dataTransfer/describeImportError";
import { ENCRYPTED_FORMAT } from "@ringlet/store/dataTransfer/fileFormat";
import { mergeImportedData } from "@ringlet/store/dataTransfer/mergeImportedData";
import { openImportFile } from "@ringlet/store/dataTransfer/openImportFile";
import { createProgressReporter } from "@ringlet/store/dataTransfer/progress";
import { EMPTY_USER_DATA, type UserData } from "@ringlet/store/userData";
import { v4 as createUuid } from "uuid";

/** Imports the file at `importPath`. On failure it shows the reason above the app, and rejects. */
export async function loadImportPath(importPath: string): Promise<UserData> {
  try {
    const bytes = await fetchFromOwnOrigin(importPath);
    const file = await openImportFile({ createId: createUuid }, bytes, createProgressReporter());
    if (file.format === ENCRYPTED_FORMAT) {
      throw new Error("importPath must name a plain export. Import an encrypted one in Settings.");
    }
    return mergeImportedData(file, EMPTY_USER_DATA);
  } catch (error) {
    showErrorDialog(`Cannot open file ${importPath}. ${describeImportError(error) ?? error}`);
    throw error;
  }
}

async function fetchFromOwnOrigin(importPath: string): Promise<Uint8Array> {
  const response = await fetch(importPath, { mode: "same-origin" });
  if (!response.ok) {
    throw new Error(`The request for importPath returned status ${response.status}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

function showErrorDialog(message: string): void {
  const dialog = document.createElement("dialog");
  dialog.textContent = message;
  dialog.style.padding = "16px";
  document.body.append(dialog);
  dialog.showModal();
}
