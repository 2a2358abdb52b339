import { createFakeBackupAuthorization } from "@ringlet/dev/fakes/createFakeBackupAuthorization";
import {
  createFakeBackupStore,
  SLOW_BACKUP_DELAY_MS,
} from "@ringlet/dev/fakes/createFakeBackupStore";
import { BackupError } from "@ringlet/domain/backup/backupError";
import { BACKUP_ROW_NAME, renderBackupPage } from "@ringlet/test/backup/renderBackupPage";
import { advanceTime, pressButton } from "@ringlet/test/interactions";
import { screen } from "@testing-library/react-native";

const FAILURE_TEXT = /^Backup failed, try again/;

test.each([
  ["offline", /^Backup failed, try again\. .*Check your connection/],
  ["forbidden", /^Backup failed, try again\. Google Drive refused access/],
] as const)("an upload that is %s names its cause and keeps the list", async (mode, message) => {
  const { services } = await renderBackupPage();
  await pressButton("Back up now");
  services.backupStore.setMode(mode);

  await pressButton("Back up now");

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getAllByRole("button", { name: BACKUP_ROW_NAME })).toHaveLength(1);
});

test("a failure of unknown cause shows only the general message", async () => {
  const { services } = await renderBackupPage();
  services.backupStore.upload = () => Promise.reject(new Error("The status is 400"));

  await pressButton("Back up now");

  expect(screen.getByText("Backup failed, try again.")).toBeOnTheScreen();
});

test("a failure after the user has left the page is still shown", async () => {
  const { services } = await renderBackupPage();
  services.backupStore.setMode("slow");
  await pressButton("Back up now");
  await pressButton("Back");

  services.backupStore.setMode("offline");
  await advanceTime(SLOW_BACKUP_DELAY_MS);

  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
});

test("a revoked grant offers the sign-in again", async () => {
  const { services } = await renderBackupPage();
  services.backupStore.upload = () => Promise.reject(new BackupError("unauthorized", "401"));

  await pressButton("Back up now");

  expect(screen.getByRole("button", { name: "Sign in with Google" })).toBeOnTheScreen();
});

test("a cancelled sign-in is not a failure", async () => {
  const backupAuthorization = { ...createFakeBackupAuthorization(), signIn: async () => false };
  await renderBackupPage({ services: { backupAuthorization } });

  await pressButton("Sign in with Google");

  expect(screen.queryByText(FAILURE_TEXT)).toBeNull();
  expect(screen.getByRole("button", { name: "Sign in with Google" })).toBeEnabled();
});

test("a list that failed to load can be loaded again", async () => {
  const backupStore = createFakeBackupStore("offline");
  await renderBackupPage({ services: { backupStore } });
  backupStore.setMode("normal");

  await pressButton("Try again");

  expect(screen.getByText("No backups yet")).toBeOnTheScreen();
});

test("a list that failed to load is loaded after a successful upload", async () => {
  const backupStore = createFakeBackupStore("offline");
  await renderBackupPage({ services: { backupStore } });
  backupStore.setMode("normal");

  await pressButton("Back up now");

  expect(screen.getByRole("button", { name: BACKUP_ROW_NAME })).toBeOnTheScreen();
});

test("a failed download stays on the list", async () => {
  const { services } = await renderBackupPage();
  await pressButton("Back up now");
  services.backupStore.setMode("offline");

  await pressButton(BACKUP_ROW_NAME);

  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: BACKUP_ROW_NAME })).toBeOnTheScreen();
});

test("a failed deletion keeps the row", async () => {
  const { services } = await renderBackupPage();
  await pressButton("Back up now");
  services.backupStore.setMode("offline");

  await pressButton(/^Delete the backup/);
  await pressButton("Delete for good");

  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: BACKUP_ROW_NAME })).toBeOnTheScreen();
});
