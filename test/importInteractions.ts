import type { TestServices } from "./createTestServices";
import { enterText, openSettings, pressButton } from "./interactions";

export async function openDataTransfer() {
  await openSettings();
  await pressButton(/^Export and import, /);
}

/** Presses the button that opens the file picker, and picks `bytes`. Undefined cancels. */
export async function pickImportFile(
  { fileTransfer }: TestServices,
  bytes: Uint8Array | undefined,
) {
  if (bytes) fileTransfer.pickerQueue.push(bytes);
  await pressButton(/^(Import|Restore) from a file/);
}

export async function submitPassphrase(passphrase: string) {
  await enterText("Passphrase", passphrase);
  await pressButton("Open file");
}

export async function confirmImport() {
  await pressButton("Import this file");
  await pressButton("Replace my data");
}

/** Expects a screen with the passphrase row to be open. */
export async function savePassphrase(passphrase: string, confirmation = passphrase) {
  await pressButton(/^Passphrase, /);
  await enterText("New passphrase", passphrase);
  await enterText("Type it again", confirmation);
  await pressButton("Save");
}
