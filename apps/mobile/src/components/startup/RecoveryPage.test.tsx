import { decryptFile, parseEncryptedFile } from "@ringlet/store/dataTransfer/encryptedFile";
import {
  deriveExportKey,
  SALT_BYTE_COUNT,
  saveExportKey,
} from "@ringlet/store/dataTransfer/exportKey";
import { createProgressReporter } from "@ringlet/store/dataTransfer/progress";
import { getPartKey } from "@ringlet/store/persistence/storageLayout";
import { createFaultyStorage } from "@ringlet/test/createFaultyStorage";
import {
  buildExportBytes,
  decodeJson,
  FIXTURE_PASSPHRASE,
  readFixture,
} from "@ringlet/test/exportFiles";
import { confirmImport, pickImportFile, submitPassphrase } from "@ringlet/test/importInteractions";
import { flushPendingWork, pressButton } from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { pressHardwareBack } from "@ringlet/test/systemInteractions";
import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

const ITEMS_KEY = getPartKey("items", 1, 0);

async function renderRecoveryPage() {
  const storage = await createFaultyStorage();
  storage.values.set(ITEMS_KEY, '{"habit-1":{"id');
  const storedEntries = Object.fromEntries(storage.values);
  const { services } = await renderApp({ services: { storage } });

  async function saveCopy() {
    await pressButton("Save a copy");
    return services.fileTransfer.sharedFiles.pop()?.bytes;
  }

  return { storage, storedEntries, services, saveCopy };
}

async function finishRestore() {
  await confirmImport();
  await pressButton("Done");
  await flushPendingWork();
}

describe("Save a copy", () => {
  test("shares every stored value as it is", async () => {
    const { storedEntries, saveCopy } = await renderRecoveryPage();

    expect(decodeJson(await saveCopy()).entries).toEqual(storedEntries);
  });

  test("shares the other values when one cannot be read", async () => {
    const { storage, storedEntries, saveCopy } = await renderRecoveryPage();
    const { multiGet } = storage;
    storage.multiGet = (keys) =>
      keys.includes(ITEMS_KEY) ? Promise.reject(new Error("multiGet failed")) : multiGet(keys);

    expect(decodeJson(await saveCopy()).entries).toEqual({ ...storedEntries, [ITEMS_KEY]: null });
  });

  test("reports a failure when no value can be read", async () => {
    const { storage, saveCopy } = await renderRecoveryPage();
    storage.faults.isReadRejected = true;

    expect(await saveCopy()).toBeUndefined();
    expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t make a copy/);
  });

  test("encrypts the copy with the passphrase", async () => {
    const { services, storedEntries, saveCopy } = await renderRecoveryPage();
    const { cryptoProvider, secretStorage } = services;
    const salt = await cryptoProvider.createRandomBytes(SALT_BYTE_COUNT);
    await saveExportKey(secretStorage, await deriveExportKey(cryptoProvider, "passphrase", salt));

    const file = parseEncryptedFile(decodeJson(await saveCopy()));

    const result = await decryptFile(cryptoProvider, file, "passphrase", createProgressReporter());
    expect(decodeJson(result.plaintext).entries).toEqual(storedEntries);
  });

  test("shares nothing when the passphrase's key is unreadable", async () => {
    const { services, saveCopy } = await renderRecoveryPage();
    await services.secretStorage.setSecret("exportKey", "{");

    expect(await saveCopy()).toBeUndefined();
    expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t read your passphrase/);
  });
});

test("restoring from an encrypted file opens the app on its data", async () => {
  const { services } = await renderRecoveryPage();

  await pickImportFile(services, readFixture("version1EncryptedExport.json"));
  await submitPassphrase(FIXTURE_PASSPHRASE);
  await finishRestore();

  expect(screen.getByRole("checkbox", { name: /^Drink water/ })).toBeOnTheScreen();
});

test("restoring from a backup opens the app on its data", async () => {
  const { services } = await renderRecoveryPage();
  await services.backupAuthorization.signIn();
  await services.backupStore.upload(buildExportBytes(), { encrypted: false });

  await pressButton("Restore from a backup");
  await pressButton(/14 Oct 2027/);
  await finishRestore();

  expect(screen.getByRole("checkbox", { name: /^Drink water/ })).toBeOnTheScreen();
});

test("a cancelled restore returns to the recovery screen without a write", async () => {
  const { services, storage } = await renderRecoveryPage();

  await pickImportFile(services, buildExportBytes());
  await pressButton("Cancel import");

  expect(screen.getByRole("button", { name: "Save a copy" })).toBeOnTheScreen();
  expect(storage.mutatedKeys).toEqual([]);
});

test("starting over signs out of the backup account, because it also removes the lock", async () => {
  const { services } = await renderRecoveryPage();
  await services.backupAuthorization.signIn();

  await pressButton("Start over");
  await pressButton("Erase and start over");

  expect(await services.backupAuthorization.getStatus()).toBe("signedOut");
});

if (Platform.OS === "android") {
  describe("the hardware back button", () => {
    test("closes the backup picker", async () => {
      await renderRecoveryPage();
      await pressButton("Restore from a backup");

      await pressHardwareBack();

      expect(screen.getByRole("button", { name: "Save a copy" })).toBeOnTheScreen();
    });

    test("cancels an import", async () => {
      const { services } = await renderRecoveryPage();
      await pickImportFile(services, buildExportBytes());

      await pressHardwareBack();

      expect(screen.getByRole("button", { name: "Save a copy" })).toBeOnTheScreen();
    });

    test("opens the app after a finished import", async () => {
      const { services } = await renderRecoveryPage();
      await pickImportFile(services, buildExportBytes());
      await confirmImport();

      await pressHardwareBack();
      await flushPendingWork();

      expect(screen.getByRole("checkbox", { name: /^Drink water/ })).toBeOnTheScreen();
    });
  });
}
