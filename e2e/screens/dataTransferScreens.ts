import {
  confirmImport,
  openDataTransfer,
  pickImportFile,
  setPassphrase,
  submitPassphrase,
} from "../support/dataTransferSteps";
import type { PreviewApp } from "../support/PreviewApp";
import type { ScreenDefinition } from "../support/screenDefinition";

const PASSPHRASE = "correct horse battery";

async function openEncryptedFile(app: PreviewApp, passphrase: string) {
  await openDataTransfer(app);
  await pickImportFile(app, "test/fixtures/version1EncryptedExport.json");
  await submitPassphrase(app, passphrase);
}

export const DATA_TRANSFER_SCREENS: ScreenDefinition[] = [
  { name: "data-transfer", open: openDataTransfer },
  {
    name: "passphrase-invalid",
    async open(app) {
      await openDataTransfer(app);
      await app.pressButton(/^Passphrase, /);
      await app.enterText("New passphrase", "short");
      await app.pressButton("Save");
    },
  },
  {
    name: "passphrase-change",
    async open(app) {
      await openDataTransfer(app);
      await setPassphrase(app, PASSPHRASE);
      await app.pressButton(/^Passphrase, /);
    },
  },
  {
    name: "import-wrong-passphrase",
    async open(app) {
      await openEncryptedFile(app, "wrong passphrase");
      await app.page.getByRole("alert").waitFor();
    },
  },
  {
    name: "import-preview",
    async open(app) {
      await openEncryptedFile(app, PASSPHRASE);
      await app.getControl("heading", "In this file").waitFor();
    },
  },
  {
    name: "import-confirm-empty",
    parameters: { scenario: "empty" },
    async open(app) {
      await openDataTransfer(app);
      await pickImportFile(app, "test/fixtures/version1Export.json");
      await app.pressButton("Import this file");
    },
  },
  {
    name: "import-done",
    async open(app) {
      await openEncryptedFile(app, PASSPHRASE);
      await confirmImport(app);
    },
  },
  {
    name: "import-invalid",
    async open(app) {
      const header = { format: "ringlet", schemaVersion: 1, exportedAt: "2027-10-13T12:00:00Z" };
      const buffer = Buffer.from(JSON.stringify({ ...header, data: { trackerSteps: [{}] } }));
      await openDataTransfer(app);
      await pickImportFile(app, { name: "invalid.json", mimeType: "application/json", buffer });
      await app.page.getByRole("alert").waitFor();
    },
  },
  {
    name: "recovery",
    async open(app) {
      // The preview's storage rejects every read when `importPath` is not an export.
      await app.page.goto(`${app.page.url()}&importPath=/index.html`);
      await app.page.getByRole("dialog").press("Escape");
      await app.getControl("button", "Save a copy").waitFor();
    },
  },
];
