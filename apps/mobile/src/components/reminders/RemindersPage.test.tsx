import { buildChore, buildHabit } from "@ringlet/test/builders";
import { createFakeReminders } from "@ringlet/test/createFakeReminders";
import {
  advanceTime,
  enterText,
  openSettings,
  pickDateTime,
  pressButton,
  pressControl,
} from "@ringlet/test/interactions";
import { buildReminderSettings, listOccurrences } from "@ringlet/test/reminderBuilders";
import { renderApp } from "@ringlet/test/renderApp";
import { screen } from "@testing-library/react-native";

const EDITOR_SWITCH = /^Remind me, /;
const BANNER_TEXT = /notifications aren’t allowed/;

const getSwitch = (name) => screen.getByRole("switch", { name });

async function openReminders(options = {}) {
  const app = await renderApp(options);
  await openSettings();
  await pressButton(/^Reminders, /);
  return app;
}

async function openEditor(item, services = {}) {
  const app = await renderApp({ data: { items: [item] }, services });
  await pressButton(new RegExp(`^${item.name ?? item.title}, `));
  await pressButton("Edit");
  return app;
}

async function listUpcoming(app, endDate = "2027-10-15") {
  await advanceTime(1000);
  return listOccurrences(app.services.reminders.pendingTriggers.values(), endDate);
}

describe("the habit editor", () => {
  test("acceptance check 11, a denied permission reverts the toggle and shows a settings banner", async () => {
    const reminders = createFakeReminders({ permissionStatus: "denied" });
    const app = await openEditor(buildHabit(), { reminders });
    expect(screen.queryByText(BANNER_TEXT)).toBeNull();

    await pressControl("switch", EDITOR_SWITCH);
    await pressButton("Open settings");

    expect(getSwitch(EDITOR_SWITCH)).not.toBeChecked();
    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
    expect(app.services.externalLinks.openedUrls).toEqual(["app-settings:"]);
  });

  test("requests permission and schedules the chosen time", async () => {
    const app = await openEditor(buildHabit());

    await pressControl("switch", EDITOR_SWITCH);
    await pickDateTime("Reminder time", "2027-10-14T19:30");
    await pressButton("Save");

    expect(await listUpcoming(app)).toEqual(["2027-10-14 19:30", "2027-10-15 19:30"]);
    expect(app.services.reminders.promptCount).toBe(1);
  });

  test("turns its toggle off when permission is revoked while it is open", async () => {
    const app = await openEditor(buildHabit({ reminderTime: "18:00" }));

    app.services.reminders.permissionStatus = "denied";
    await app.suspendApp(1000);

    expect(getSwitch(EDITOR_SWITCH)).not.toBeChecked();
    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });
});

describe("the chore editor while the Keeping up reminder is off", () => {
  test("turns that reminder on when the chore is saved with its switch on", async () => {
    const app = await openEditor(buildChore());

    await pressControl("switch", EDITOR_SWITCH);
    expect(screen.getByText(/^Saving also turns on the Keeping up reminder/)).toBeOnTheScreen();
    await pressButton("Save");

    expect(await listUpcoming(app)).toEqual(["2027-10-15 09:00"]);
  });

  test("leaves that reminder off when the chore is only renamed", async () => {
    const app = await openEditor(buildChore({ reminder: true }));
    expect(getSwitch(EDITOR_SWITCH)).not.toBeChecked();

    await enterText("Name", "Water the herbs");
    await pressButton("Save");

    expect(await listUpcoming(app)).toEqual([]);
  });
});

describe("the Reminders screen", () => {
  test("has every reminder off by default", async () => {
    await openReminders();

    expect(screen.getAllByRole("switch", { checked: false })).toHaveLength(4);
  });

  test.each([
    [/^Daily check-in, /, "2027-10-14 20:00"],
    [/^Weekly wins, /, "2027-10-17 18:00"],
  ])("schedules %s from %s", async (name, expected) => {
    const app = await openReminders();

    await pressControl("switch", name);

    expect((await listUpcoming(app, "2027-10-17"))[0]).toBe(expected);
  });

  test("schedules Keeping up once a chore is selected", async () => {
    const app = await openReminders({ data: { items: [buildChore()] } });
    await pressControl("switch", /^Keeping up, /);
    expect(screen.getByText(/nothing to remind you about yet/)).toBeOnTheScreen();

    await pressControl("switch", "Water the plants");

    expect(await listUpcoming(app)).toEqual(["2027-10-15 09:00"]);
  });

  test("still explains a revoked permission after a restart", async () => {
    const app = await renderApp({
      data: { settings: { reminders: buildReminderSettings({ checkInTime: "20:00" }) } },
      services: { reminders: createFakeReminders({ permissionStatus: "denied" }) },
    });
    await advanceTime(1000);

    await app.restartApp();
    await openSettings();
    await pressButton("Reminders, Notifications are turned off");

    expect(getSwitch(/^Daily check-in, /)).not.toBeChecked();
    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  test("removes the banner once permission is granted in the system settings", async () => {
    const reminders = createFakeReminders({ promptResult: "denied" });
    const app = await openReminders({ services: { reminders } });
    await pressControl("switch", /^Focus, /);
    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();

    reminders.permissionStatus = "granted";
    await app.suspendApp(1000);

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });
});
