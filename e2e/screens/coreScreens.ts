import type { ScreenDefinition } from "../support/screenDefinition";

export const CORE_SCREENS: ScreenDefinition[] = [
  { name: "today", open: async () => {} },
  { name: "today-undo", open: (app) => app.pressControl("checkbox", "Walk outside") },
  { name: "today-empty", parameters: { scenario: "empty" }, open: async () => {} },
  { name: "today-add", open: (app) => app.pressButton("Add something") },
  { name: "home", open: (app) => app.openRootTab("Home") },
  { name: "home-empty", parameters: { scenario: "empty" }, open: (app) => app.openRootTab("Home") },
  { name: "settings", open: (app) => app.openSettings() },
  { name: "interval-item-detail", open: (app) => app.pressButton(/^Change the towels/) },
];
