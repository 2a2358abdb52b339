import { advanceToStep } from "../support/onboardingSteps";
import type { PreviewApp } from "../support/PreviewApp";
import type { ScreenDefinition } from "../support/screenDefinition";
import { runFocusTimer } from "./focusScreens";

const EMPTY_SCENARIO = { scenario: "empty" };
const LONG_NAME = "Practise the difficult second movement slowly with metronome";

async function openEditor(app: PreviewApp, menuOption: RegExp) {
  await app.getControl("button", "Add something").first().click();
  await app.pressButton(menuOption);
}

export async function completeLongNamedHabit(app: PreviewApp) {
  await openEditor(app, /^Habit, /);
  await app.enterText("Name", LONG_NAME);
  await app.pressButton("Save");
  await app.pressControl("checkbox", LONG_NAME);
}

export async function runFocusTimerOnToday(app: PreviewApp) {
  await runFocusTimer(app, "24:00");
  await app.pressButton("Back");
  await app.openRootTab("Today");
}

export const TODAY_SCREENS: ScreenDefinition[] = [
  { name: "today", open: async () => {} },
  { name: "today-undo", open: (app) => app.pressControl("checkbox", "Walk outside") },
  { name: "today-undo-long-name", parameters: EMPTY_SCENARIO, open: completeLongNamedHabit },
  { name: "today-empty", parameters: EMPTY_SCENARIO, open: async () => {} },
  { name: "today-add", open: (app) => app.pressButton("Add something") },
  {
    name: "today-starter-habits",
    isFreshInstall: true,
    async open(app) {
      await advanceToStep(app, "starter");
      await app.pressButton("Start easy");
    },
  },
  {
    name: "today-goal-reached",
    parameters: EMPTY_SCENARIO,
    async open(app) {
      await openEditor(app, /^Goal, /);
      await app.enterText("Title", "Hand in my essay");
      await app.pressButton(/^Due date/);
      await app.pressButton("Done");
      await app.pressButton("Save");
      await app.pressButton("Back");
      await app.pressControl("checkbox", "Hand in my essay");
    },
  },
  {
    name: "today-after-midnight",
    async open(app) {
      await app.page.clock.fastForward("06:00:00");
      await app.pressControl("checkbox", /^Drink water/);
    },
  },
  {
    name: "today-filter-done",
    async open(app) {
      await app.pressControl("tab", "Keeping up");
      await app.pressControl("checkbox", "Gran");
      await app.openRootTab("Home");
      await app.openRootTab("Today");
    },
  },
  {
    name: "today-break-offer",
    async open(app) {
      await runFocusTimerOnToday(app);
      await app.page.clock.fastForward("01:00");
    },
  },
];
