import type { ScreenDefinition } from "../support/screenDefinition";

export const CORE_SCREENS: ScreenDefinition[] = [
  { name: "home", open: (app) => app.openRootTab("Home") },
  { name: "home-empty", parameters: { scenario: "empty" }, open: (app) => app.openRootTab("Home") },
  { name: "settings", open: (app) => app.openSettings() },
  { name: "interval-item-detail", open: (app) => app.pressButton(/^Change the towels/) },
];
