import type { PreviewApp } from "../support/PreviewApp";
import type { ScreenDefinition } from "../support/screenDefinition";

async function openFromList(app: PreviewApp, buttonName: string) {
  await app.openSection("Keeping up");
  await app.pressButton(buttonName);
}

export const RECURRING_ITEM_SCREENS: ScreenDefinition[] = [
  { name: "recurring-items", open: (app) => app.openSection("Keeping up") },
  {
    name: "recurring-items-empty",
    parameters: { scenario: "empty" },
    open: (app) => app.openSection("Keeping up"),
  },
  {
    name: "chore-editor-error",
    async open(app) {
      await openFromList(app, "Add chore");
      await app.pressButton("Save");
    },
  },
  {
    name: "chore-ideas",
    async open(app) {
      await openFromList(app, "Ideas");
      await app.pressButton("Add Put the bins out");
      await app.pressButton("Save");
    },
  },
  { name: "person-editor", open: (app) => openFromList(app, "Add person") },
];
