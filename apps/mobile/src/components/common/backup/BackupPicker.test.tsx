import { SLOW_BACKUP_DELAY_MS } from "@ringlet/dev/fakes/createFakeBackupStore";
import { BACKUP_ROW_NAME, renderBackupPage } from "@ringlet/test/backup/renderBackupPage";
import { createFaultyStorage } from "@ringlet/test/createFaultyStorage";
import { advanceTime, pressButton } from "@ringlet/test/interactions";
import { screen } from "@testing-library/react-native";

/** Makes a backup, restarts on unreadable storage, and opens the picker from the recovery screen. */
async function renderBackupPicker() {
  const storage = await createFaultyStorage();
  const app = await renderBackupPage({ services: { storage } });
  await pressButton("Back up now");
  storage.faults.isReadRejected = true;
  await app.restartApp();
  await pressButton("Restore from a backup");
  return app;
}

test("the chosen backup reaches the recovery screen's import", async () => {
  await renderBackupPicker();

  await pressButton(BACKUP_ROW_NAME);

  expect(screen.getByRole("button", { name: "Import this file" })).toBeOnTheScreen();
});

test("a download that finishes after the picker has closed is discarded", async () => {
  const { services } = await renderBackupPicker();
  services.backupStore.setMode("slow");
  await pressButton(BACKUP_ROW_NAME);

  await pressButton("Back");
  await advanceTime(SLOW_BACKUP_DELAY_MS);

  expect(screen.getByRole("button", { name: "Restore from a backup" })).toBeOnTheScreen();
});
