import { createFakeBackupAuthorization } from "@ringlet/dev/fakes/createFakeBackupAuthorization";
import { SLOW_BACKUP_DELAY_MS } from "@ringlet/dev/fakes/createFakeBackupStore";
import { createMemorySecretStorage } from "@ringlet/dev/fakes/createMemorySecretStorage";
import { MINUTE_MS } from "@ringlet/domain/dates/localDate";
import { deriveExportKey, saveExportKey } from "@ringlet/store/dataTransfer/exportKey";
import { BACKUP_ROW_NAME, renderBackupPage } from "@ringlet/test/backup/renderBackupPage";
import { buildHabit } from "@ringlet/test/builders";
import { advanceTime, enterText, pressButton, pressButtonTwice } from "@ringlet/test/interactions";
import type { LaunchOptions } from "@ringlet/test/launchOptions";
import { nodeCryptoProvider } from "@ringlet/test/nodeCryptoProvider";
import { screen } from "@testing-library/react-native";

const PASSPHRASE = "correct horse";
const backedUpHabit = buildHabit({ id: "backed-up" });
const localHabit = buildHabit({ id: "local" });

async function createServicesWithPassphrase() {
  const secretStorage = createMemorySecretStorage();
  const exportKey = await deriveExportKey(nodeCryptoProvider, PASSPHRASE, new Uint8Array(16));
  await saveExportKey(secretStorage, exportKey);
  return { secretStorage };
}

/** Backs up `backedUpHabit` with `services`, then selects that backup on a second device. */
async function selectBackupOnSecondDevice(services?: LaunchOptions["services"]) {
  const firstApp = await renderBackupPage({ data: { items: [backedUpHabit] }, services });
  await pressButton("Back up now");
  screen.unmount();
  const { backupStore } = firstApp.services;
  const app = await renderBackupPage({ data: { items: [localHabit] }, services: { backupStore } });
  await pressButton(BACKUP_ROW_NAME);
  return app;
}

test("signing in shows the empty list", async () => {
  await renderBackupPage({ services: { backupAuthorization: createFakeBackupAuthorization() } });

  await pressButton("Sign in with Google");

  expect(screen.getByText("No backups yet")).toBeOnTheScreen();
});

test("signing out keeps the backups on the drive", async () => {
  const { services } = await renderBackupPage();
  await pressButton("Back up now");

  await pressButton("Sign out");

  expect(await services.backupAuthorization.getStatus()).toBe("signedOut");
  expect(await services.backupStore.list()).toHaveLength(1);
});

test("a build without client ids points to export", async () => {
  const backupAuthorization = createFakeBackupAuthorization("notConfigured");
  await renderBackupPage({ services: { backupAuthorization } });

  await pressButton("Go to export");

  expect(screen.getByRole("button", { name: "Export to a file" })).toBeOnTheScreen();
});

test("a new backup is listed with its date, size and encryption", async () => {
  await renderBackupPage();

  await pressButton("Back up now");

  expect(screen.getByLabelText("14 Oct 2027, 10:00, 1 KB · Not encrypted")).toBeOnTheScreen();
});

test("a double tap makes one backup", async () => {
  const { services } = await renderBackupPage();

  await pressButtonTwice("Back up now");

  expect(await services.backupStore.list()).toHaveLength(1);
});

test("an upload that finishes after the page is reopened is listed", async () => {
  const { services } = await renderBackupPage();
  services.backupStore.setMode("slow");
  await pressButton("Back up now");
  services.backupStore.setMode("normal");
  await pressButton("Back");
  await pressButton(/^Backup, /);

  await advanceTime(SLOW_BACKUP_DELAY_MS);

  expect(screen.getByRole("button", { name: BACKUP_ROW_NAME })).toBeOnTheScreen();
});

test("the page says when backups are encrypted", async () => {
  await renderBackupPage({ services: await createServicesWithPassphrase() });

  expect(screen.getByText("On: exports and backups are encrypted")).toBeOnTheScreen();
});

test("the passphrase row opens the passphrase page", async () => {
  await renderBackupPage();

  await pressButton(/^Passphrase, Off/);

  expect(screen.getByLabelText("New passphrase")).toBeOnTheScreen();
});

describe("a restore", () => {
  test("replaces the data after a confirmation", async () => {
    const { readStoredData } = await selectBackupOnSecondDevice();

    await pressButton("Import this file");
    await pressButton("Replace my data");

    expect(Object.values((await readStoredData()).items)).toEqual([backedUpHabit]);
  });

  test("of an encrypted backup succeeds with its passphrase", async () => {
    const app = await selectBackupOnSecondDevice(await createServicesWithPassphrase());

    await enterText("Passphrase", PASSPHRASE);
    await pressButton("Open file");
    await pressButton("Import this file");
    await pressButton("Replace my data");

    expect(Object.values((await app.readStoredData()).items)).toEqual([backedUpHabit]);
  });

  test("with a wrong passphrase leaves the data unchanged", async () => {
    const app = await selectBackupOnSecondDevice(await createServicesWithPassphrase());

    await enterText("Passphrase", "wrong passphrase");
    await pressButton("Open file");

    expect(screen.getByText(/^Cannot open file/)).toBeOnTheScreen();
    expect(Object.values((await app.readStoredData()).items)).toEqual([localHabit]);
  });
});

describe("a deletion", () => {
  test("removes the backup after a confirmation", async () => {
    const { services } = await renderBackupPage();
    await pressButton("Back up now");

    await pressButton("Delete the backup from 14 Oct 2027, 10:00");
    await pressButton("Delete for good");

    expect(screen.getByText("No backups yet")).toBeOnTheScreen();
    expect(await services.backupStore.list()).toEqual([]);
  });

  test("that is cancelled keeps the backup", async () => {
    const { services } = await renderBackupPage();
    await pressButton("Back up now");

    await pressButton("Delete the backup from 14 Oct 2027, 10:00");
    await pressButton("Cancel");

    expect(await services.backupStore.list()).toHaveLength(1);
  });

  test("of the newest backup makes Settings show the previous one", async () => {
    await renderBackupPage();
    await pressButton("Back up now");
    await advanceTime(MINUTE_MS);
    await pressButton("Back up now");

    await pressButton("Delete the backup from 14 Oct 2027, 10:01");
    await pressButton("Delete for good");
    await pressButton("Back");

    expect(screen.getByText("Last backup: 14 Oct 2027, 10:00")).toBeOnTheScreen();
  });
});
