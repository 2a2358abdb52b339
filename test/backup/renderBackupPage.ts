import { createFakeBackupAuthorization } from "@ringlet/dev/fakes/createFakeBackupAuthorization";
import { openSettings, pressButton } from "../interactions";
import type { LaunchOptions } from "../launchOptions";
import { renderApp } from "../renderApp";

/** Matches the row of a backup that was made on the default date. */
export const BACKUP_ROW_NAME = /^14 Oct 2027, /;

/** Renders the app, signed in unless `services` says otherwise, and opens the backup page. */
export async function renderBackupPage({ services, ...options }: LaunchOptions = {}) {
  const backupAuthorization = createFakeBackupAuthorization("signedIn");
  const app = await renderApp({ ...options, services: { backupAuthorization, ...services } });
  await openSettings();
  await pressButton(/^Backup, /);
  return app;
}
