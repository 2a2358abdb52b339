import type { PreviewApp } from "../support/PreviewApp";
import type { ScreenDefinition } from "../support/screenDefinition";

async function openKitchen(app: PreviewApp) {
  await app.openSection("My home");
  await app.pressButton(/^Kitchen, /);
}

async function openConditionSheet(app: PreviewApp) {
  await openKitchen(app);
  await app.pressControl("switch", /^Add deep-clean extras/);
}

export const ROOM_SCREENS: ScreenDefinition[] = [
  { name: "rooms", open: (app) => app.openSection("My home") },
  {
    name: "rooms-empty",
    parameters: { scenario: "empty" },
    open: (app) => app.openSection("My home"),
  },
  {
    name: "room-editor",
    async open(app) {
      await app.openSection("My home");
      await app.pressButton("Add room");
      await app.pressControl("radio", "Bathroom");
    },
  },
  { name: "room-detail", open: openKitchen },
  { name: "room-condition", open: openConditionSheet },
  {
    name: "room-deep-tasks",
    async open(app) {
      await openConditionSheet(app);
      await app.pressButton(/^So-so/);
    },
  },
  {
    name: "room-task-editor",
    async open(app) {
      await openKitchen(app);
      await app.pressButton(/^Mop the floor/);
      await app.pressButton("Edit");
    },
  },
];
