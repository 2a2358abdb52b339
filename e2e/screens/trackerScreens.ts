import type { PreviewApp } from "../support/PreviewApp";
import type { ScreenDefinition } from "../support/screenDefinition";

const openTrackers = (app: PreviewApp) => app.openSection("Working toward");

async function openTrackerDetail(app: PreviewApp, name: string) {
  await openTrackers(app);
  await app.pressButton(new RegExp(`^${name}, `));
}

async function enterSavingsAmount(app: PreviewApp, amount: string) {
  await openTrackerDetail(app, "A new bike");
  await app.pressButton("Log savings");
  await app.enterText("Amount (£)", amount);
}

export const TRACKER_SCREENS: ScreenDefinition[] = [
  { name: "trackers", open: openTrackers },
  { name: "trackers-empty", parameters: { scenario: "empty" }, open: openTrackers },
  { name: "tracker-detail", open: (app) => openTrackerDetail(app, "A new bike") },
  { name: "tracker-with-unit", open: (app) => openTrackerDetail(app, "First aid") },
  { name: "tracker-without-target", open: (app) => openTrackerDetail(app, "Guitar") },
  { name: "tracker-binary", open: (app) => openTrackerDetail(app, "See the northern lights") },
  {
    name: "tracker-reached",
    async open(app) {
      await openTrackerDetail(app, "First aid");
      await app.pressButton("+1");
    },
  },
  {
    name: "tracker-editor",
    async open(app) {
      await openTrackerDetail(app, "My phone");
      await app.pressButton("Edit");
    },
  },
  {
    name: "tracker-editor-error",
    async open(app) {
      await openTrackers(app);
      await app.pressButton("Add tracker");
      await app.enterText("Length", "1.250");
      await app.pressButton("Save");
    },
  },
  {
    name: "tracker-without-steps",
    parameters: { scenario: "empty" },
    async open(app) {
      await openTrackers(app);
      await app.pressButton("Paying off");
      await app.enterText("Name", "The money that I borrowed from Gran for the trip to Portugal");
      await app.enterText("Amount owed", "123456789.50");
      await app.pressButton("Save");
    },
  },
  { name: "tracker-step-editor", open: (app) => enterSavingsAmount(app, "12,5") },
];
