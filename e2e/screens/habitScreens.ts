import type { PreviewApp } from "../support/PreviewApp";
import type { ScreenDefinition } from "../support/screenDefinition";

async function openEditor(app: PreviewApp) {
  await app.pressButton(/^Drink water/);
  await app.pressButton("Edit");
}

export const HABIT_SCREENS: ScreenDefinition[] = [
  { name: "habits", open: (app) => app.openSection("Habits") },
  {
    name: "habits-empty",
    parameters: { scenario: "empty" },
    open: (app) => app.openSection("Habits"),
  },
  {
    name: "habit-order",
    async open(app) {
      await app.openSection("Habits");
      await app.pressButton("Reorder");
    },
  },
  { name: "habit-detail", open: (app) => app.pressButton(/^Drink water/) },
  {
    name: "habit-day-count",
    async open(app) {
      await app.pressButton(/^Drink water/);
      await app.pressControl("checkbox", /13 October/);
    },
  },
  {
    name: "habit-day-count-partial",
    async open(app) {
      await app.pressButton(/^Drink water/);
      await app.pressControl("checkbox", /13 October/);
      await app.pressButton("One fewer");
    },
  },
  {
    name: "habit-day-count-empty",
    async open(app) {
      await app.pressButton(/^Drink water/);
      await app.pressControl("checkbox", /13 October/);
      await app.pressButton("Mark missed");
      await app.pressControl("checkbox", /13 October/);
    },
  },
  {
    name: "habit-editor-new",
    async open(app) {
      await app.openSection("Habits");
      await app.pressButton("Add habit");
    },
  },
  { name: "habit-editor", open: openEditor },
  {
    name: "habit-editor-custom",
    async open(app) {
      await openEditor(app);
      await app.pressControl("radio", "Custom");
    },
  },
  {
    name: "habit-icons",
    async open(app) {
      await openEditor(app);
      await app.pressButton("Choose an icon");
    },
  },
];
