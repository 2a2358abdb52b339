import type { PreviewApp } from "../support/PreviewApp";
import type { ScreenDefinition } from "../support/screenDefinition";

async function openSupport(app: PreviewApp) {
  await app.openSettings();
  await app.pressButton(/^Support, /);
}

async function openRegionPicker(app: PreviewApp) {
  await openSupport(app);
  await app.pressButton(/^Region, /);
}

async function openSupportRegion(app: PreviewApp, regionName: string) {
  await openRegionPicker(app);
  await app.pressControl("radio", regionName);
}

export const SUPPORT_SCREENS: ScreenDefinition[] = [
  { name: "support", open: openSupport },
  { name: "support-region-picker", open: openRegionPicker },
  { name: "support-japan", open: (app) => openSupportRegion(app, "Japan") },
  { name: "support-worldwide", open: (app) => openSupportRegion(app, "Somewhere else") },
];
