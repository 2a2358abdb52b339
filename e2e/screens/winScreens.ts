import type { ScreenDefinition } from "../support/screenDefinition";

export const WIN_SCREENS: ScreenDefinition[] = [
  { name: "wins", open: (app) => app.openSection("Wins") },
  { name: "wins-empty", parameters: { scenario: "empty" }, open: (app) => app.openSection("Wins") },
  {
    name: "wins-error",
    async open(app) {
      await app.openSection("Wins");
      await app.enterText("What went well?", "Walked a little further than yesterday. ".repeat(13));
      await app.pressButton("Add win");
    },
  },
  {
    name: "wins-editor",
    async open(app) {
      await app.openSection("Wins");
      await app.pressButton(/, 14 October 2027$/);
    },
  },
  {
    name: "wins-done-today",
    async open(app) {
      await app.pressControl("checkbox", /^Walk outside/);
      await app.pressButton("Check in");
      await app.pressControl("radio", "Good");
      await app.pressButton("Back");
      await app.pressButton(/^Done today/);
      await app.getControl("button", "Good, Check-in").scrollIntoViewIfNeeded();
    },
  },
];
