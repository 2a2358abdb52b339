import type { PreviewApp } from "../support/PreviewApp";
import type { ScreenDefinition } from "../support/screenDefinition";

async function openGoalDetail(app: PreviewApp) {
  await app.openSection("Goals");
  await app.pressButton(/^Pass my exams/);
}

export async function openGoalEditor(app: PreviewApp) {
  await openGoalDetail(app);
  await app.pressButton("Edit");
}

export const GOAL_SCREENS: ScreenDefinition[] = [
  { name: "goals", open: (app) => app.openSection("Goals") },
  {
    name: "goals-empty",
    parameters: { scenario: "empty" },
    open: (app) => app.openSection("Goals"),
  },
  { name: "goal-detail", open: openGoalDetail },
  {
    name: "goal-reached",
    async open(app) {
      await openGoalDetail(app);
      await app.pressControl("checkbox", "Sit a past paper");
      await app.pressControl("checkbox", "Go over every lost mark");
    },
  },
  {
    name: "goal-without-milestones",
    async open(app) {
      await app.openSection("Goals");
      await app.pressButton(/^Renew my passport/);
    },
  },
  { name: "goal-editor", open: openGoalEditor },
  {
    name: "goal-editor-error",
    parameters: { scenario: "empty" },
    async open(app) {
      await app.openSection("Goals");
      await app.pressButton("Add goal");
      await app.pressButton("Save");
    },
  },
  {
    name: "goal-on-today",
    parameters: { scenario: "empty" },
    async open(app) {
      await app.openSection("Goals");
      await app.pressButton("Add goal");
      await app.enterText("Title", "Hand in my essay");
      await app.pressButton(/^Due date/);
      await app.pressButton("Done");
      await app.enterText("New milestone", "Write the first draft");
      await app.pressButton("Add milestone");
      await app.enterText("New milestone", "Read it aloud");
      await app.pressButton("Save");
      await app.pressControl("checkbox", "Write the first draft");
      await app.pressButton("Back");
      await app.pressButton("Back");
      await app.openRootTab("Today");
      await app.pressButton("Done today (1)");
    },
  },
];
