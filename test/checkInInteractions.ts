import { listAllRecords } from "@ringlet/domain/records/monthlyLog";
import { openSection } from "./interactions";
import type { LaunchOptions } from "./launchOptions";
import { renderApp } from "./renderApp";

export async function openCheckIn(options?: LaunchOptions) {
  const app = await renderApp(options);
  await openSection("Check-in");
  return {
    ...app,
    readCheckIns: async () => listAllRecords((await app.readStoredData()).checkIns),
  };
}
