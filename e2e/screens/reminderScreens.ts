import type { PreviewApp } from "../support/PreviewApp";
import type { ScreenDefinition } from "../support/screenDefinition";

async function openReminders(app: PreviewApp, switchNames: RegExp[] = []) {
  await app.openSettings();
  await app.pressButton(/^Reminders, /);
  for (const name of switchNames) await app.pressControl("switch", name);
}

async function pressEditorSwitch(app: PreviewApp, sectionTitle: string, buttonName: string) {
  await app.openSection(sectionTitle);
  await app.pressButton(buttonName);
  const reminderSwitch = app.getControl("switch", /^Remind me, /);
  await reminderSwitch.click();
  await reminderSwitch.evaluate((element) => element.scrollIntoView({ block: "center" }));
}

export const REMINDER_SCREENS: ScreenDefinition[] = [
  { name: "reminders-off", open: (app) => openReminders(app) },
  { name: "reminders-on", open: (app) => openReminders(app, [/^Keeping up/, /^Daily check-in/]) },
  {
    name: "reminders-empty",
    parameters: { scenario: "empty" },
    open: (app) => openReminders(app, [/^Keeping up/]),
  },
  {
    name: "reminders-denied",
    parameters: { notifications: "denied" },
    open: (app) => openReminders(app, [/^Daily check-in/]),
  },
  { name: "reminders-habit-editor", open: (app) => pressEditorSwitch(app, "Habits", "Add habit") },
  {
    name: "reminders-habit-editor-denied",
    parameters: { notifications: "denied" },
    open: (app) => pressEditorSwitch(app, "Habits", "Add habit"),
  },
  {
    name: "reminders-chore-editor",
    open: (app) => pressEditorSwitch(app, "Keeping up", "Add chore"),
  },
];
