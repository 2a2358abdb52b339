import type { PreviewApp } from "../support/PreviewApp";
import type { ScreenDefinition } from "../support/screenDefinition";

async function openBackupPage(app: PreviewApp) {
  await app.openSettings();
  await app.pressButton(/^Backup, /);
}

export async function signInToDrive(app: PreviewApp) {
  await openBackupPage(app);
  await app.pressButton("Sign in with Google");
}

export async function startFirstBackup(app: PreviewApp) {
  await signInToDrive(app);
  await app.pressButton("Back up now");
}

export const BACKUP_SCREENS: ScreenDefinition[] = [
  { name: "backup-not-configured", parameters: { backup: "notConfigured" }, open: openBackupPage },
  { name: "backup-signed-out", open: openBackupPage },
  { name: "backup-empty", open: signInToDrive },
  { name: "backup-uploading", parameters: { backup: "slow" }, open: startFirstBackup },
  { name: "backup-offline", parameters: { backup: "offline" }, open: signInToDrive },
  {
    name: "backup-list",
    async open(app) {
      await startFirstBackup(app);
      await app.pressButton("Back up now");
      await app.pressButton("Back up now");
      await app
        .getControl("button", /^Delete the backup/)
        .nth(2)
        .waitFor();
    },
  },
  {
    name: "backup-delete",
    async open(app) {
      await startFirstBackup(app);
      await app.pressButton(/^Delete the backup/);
    },
  },
];
