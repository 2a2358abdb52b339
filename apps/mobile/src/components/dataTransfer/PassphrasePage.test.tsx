import { buildHabit } from "@ringlet/test/builders";
import {
  decodeJson,
  FIXTURE_PASSPHRASE,
  openFileBytes,
  readFixture,
} from "@ringlet/test/exportFiles";
import {
  confirmImport,
  openDataTransfer,
  pickImportFile,
  savePassphrase,
  submitPassphrase,
} from "@ringlet/test/importInteractions";
import { pressButton } from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { screen } from "@testing-library/react-native";

const PASSPHRASE = "four unrelated words here";

async function renderPage() {
  const { services, readStoredData } = await renderApp({ data: { items: [buildHabit()] } });
  await openDataTransfer();

  async function exportFile() {
    await pressButton("Export to a file");
    return services.fileTransfer.sharedFiles.pop()?.bytes;
  }

  async function importEncryptedFixture() {
    await pickImportFile(services, readFixture("version1EncryptedExport.json"));
    await submitPassphrase(FIXTURE_PASSPHRASE);
    await confirmImport();
  }

  return { services, readStoredData, exportFile, importEncryptedFixture };
}

test("acceptance check 10, a wrong passphrase shows Cannot open file and changes nothing", async () => {
  const { services, readStoredData, exportFile } = await renderPage();
  await savePassphrase(PASSPHRASE);
  const bytes = await exportFile();
  const expectedData = await readStoredData();

  await pickImportFile(services, bytes);
  await submitPassphrase("a wrong passphrase");

  expect(screen.getByRole("alert")).toHaveTextContent(/^Cannot open file/);
  expect(await readStoredData()).toEqual(expectedData);
});

test("the right passphrase opens a file after a wrong one", async () => {
  const { services } = await renderPage();
  await pickImportFile(services, readFixture("version1EncryptedExport.json"));
  await submitPassphrase("a wrong passphrase");

  await submitPassphrase(FIXTURE_PASSPHRASE);

  expect(screen.getByRole("heading", { name: "In this file" })).toBeOnTheScreen();
});

test.each([
  ["1234567", "1234567", "Passphrase needs at least 8 characters."],
  ["12345678", "12345679", "The two passphrases don’t match."],
])("%s and %s are rejected", async (passphrase, confirmation, expectedMessage) => {
  await renderPage();

  await savePassphrase(passphrase, confirmation);

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
});

test("a failed save is shown, and can be retried", async () => {
  const { services } = await renderPage();
  jest
    .spyOn(services.secretStorage, "setSecret")
    .mockRejectedValueOnce(new Error("setSecret failed"));
  await savePassphrase(PASSPHRASE);
  expect(screen.getByRole("alert")).toHaveTextContent(/nothing has changed/);

  await pressButton("Save");

  expect(screen.getByRole("button", { name: /^Passphrase, On/ })).toBeOnTheScreen();
});

test("removing the passphrase makes exports plain", async () => {
  const { exportFile } = await renderPage();
  await savePassphrase(PASSPHRASE);

  await pressButton(/^Passphrase, On/);
  await pressButton("Remove passphrase");
  await pressButton("Remove");

  expect(decodeJson(await exportFile()).format).toBe("ringlet");
});

test("a lost key stops the export with a message", async () => {
  const { services, exportFile } = await renderPage();
  await savePassphrase(PASSPHRASE);
  await services.secretStorage.deleteSecret("exportKey");

  expect(await exportFile()).toBeUndefined();
  expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t read your passphrase/);
});

describe("importing an encrypted file", () => {
  test("adopts its passphrase on a phone that has none, and says so", async () => {
    const { exportFile, importEncryptedFixture } = await renderPage();

    await importEncryptedFixture();
    expect(screen.getByText(/now uses the file’s passphrase/)).toBeOnTheScreen();
    await pressButton("Done");

    const file = await openFileBytes((await exportFile()) ?? Buffer.alloc(0), FIXTURE_PASSPHRASE);
    expect(file.exportKey).not.toBeNull();
  });

  test("keeps the phone's own passphrase", async () => {
    const { services, importEncryptedFixture } = await renderPage();
    await savePassphrase(PASSPHRASE);
    const expectedSecret = await services.secretStorage.getSecret("exportKey");

    await importEncryptedFixture();

    expect(await services.secretStorage.getSecret("exportKey")).toBe(expectedSecret);
  });

  test("allows no plain export when its passphrase cannot be stored", async () => {
    const { services, exportFile, importEncryptedFixture } = await renderPage();
    jest
      .spyOn(services.secretStorage, "setSecret")
      .mockRejectedValue(new Error("setSecret failed"));

    await importEncryptedFixture();
    expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t be kept/);
    await pressButton("Done");

    expect(await exportFile()).toBeUndefined();
  });
});
