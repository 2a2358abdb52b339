import type { PreviewApp } from "../support/PreviewApp";
import type { ScreenDefinition } from "../support/screenDefinition";

const EMPTY_SCENARIO = { scenario: "empty" };

/** `elapsedTime` has the format `mm:ss`. */
export async function runFocusTimer(app: PreviewApp, elapsedTime: string) {
  await app.openSection("Focus");
  await app.pressButton("Start");
  await app.getControl("button", "Pause").waitFor();
  await app.page.clock.fastForward(elapsedTime);
}

async function openHistory(app: PreviewApp) {
  await app.openSection("Focus");
  await app.pressButton("Past sessions");
}

export const FOCUS_SCREENS: ScreenDefinition[] = [
  { name: "focus-empty", parameters: EMPTY_SCENARIO, open: (app) => app.openSection("Focus") },
  { name: "focus-running", open: (app) => runFocusTimer(app, "07:28") },
  { name: "focus-finished", open: (app) => runFocusTimer(app, "25:00") },
  {
    name: "focus-break-paused",
    async open(app) {
      await runFocusTimer(app, "25:00");
      await app.pressButton("Start break");
      await app.page.clock.fastForward("02:00");
      await app.pressButton("Pause");
    },
  },
  {
    name: "focus-on-home",
    async open(app) {
      await runFocusTimer(app, "07:28");
      await app.pressButton("Back");
    },
  },
  {
    name: "focus-on-today",
    async open(app) {
      await runFocusTimer(app, "07:28");
      await app.pressButton("Back");
      await app.openRootTab("Today");
    },
  },
  {
    name: "focus-settings-error",
    async open(app) {
      await runFocusTimer(app, "01:00");
      await app.pressButton("Timer lengths");
      await app.enterText("Focus minutes", "120");
      await app.pressButton("Save");
    },
  },
  { name: "focus-history", open: openHistory },
  { name: "focus-history-empty", parameters: EMPTY_SCENARIO, open: openHistory },
  {
    name: "focus-session-editor",
    async open(app) {
      await openHistory(app);
      await app
        .getControl("button", /of focus/)
        .first()
        .click();
    },
  },
];
