import type { FileChooser } from "@playwright/test";
import type { PreviewApp } from "./PreviewApp";

export async function openDataTransfer(app: PreviewApp) {
  await app.openSettings();
  await app.pressButton(/^Export and import, /);
}

/** Expects the export and import screen to be open, and returns to it. */
export async function setPassphrase(app: PreviewApp, passphrase: string) {
  await app.pressButton(/^Passphrase, Off/);
  await app.enterText("New passphrase", passphrase);
  await app.enterText("Type it again", passphrase);
  await app.pressButton("Save");
  await app.getControl("button", /^Passphrase, On/).waitFor();
}

export async function pickImportFile(
  app: PreviewApp,
  file: Parameters<FileChooser["setFiles"]>[0],
) {
  const fileChooser = app.page.waitForEvent("filechooser");
  await app.pressButton(/^Import from a file, /);
  await (await fileChooser).setFiles(file);
}

export async function submitPassphrase(app: PreviewApp, passphrase: string) {
  await app.enterText("Passphrase", passphrase);
  await app.pressButton("Open file");
}

export async function confirmImport(app: PreviewApp) {
  await app.pressButton("Import this file");
  await app.pressButton(/^(Import|Replace) my data$/);
  await app.getControl("heading", "Your data is here").waitFor();
}
