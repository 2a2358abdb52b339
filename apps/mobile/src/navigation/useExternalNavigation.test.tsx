import { TEST_PIN } from "@ringlet/test/appLockBuilders";
import {
  enterPin,
  LOCKED_TITLE,
  listHeadings,
  renderLockedApp,
  renderUnlockedApp,
} from "@ringlet/test/appLockInteractions";
import { createFakeAppShortcuts } from "@ringlet/test/createFakeAppShortcuts";
import { createFakeIncomingLinks } from "@ringlet/test/createFakeIncomingLinks";
import { createFakeReminders } from "@ringlet/test/createFakeReminders";
import { enterText, flushPendingWork, openSection, pressButton } from "@ringlet/test/interactions";
import { buildReminderSettings } from "@ringlet/test/reminderBuilders";
import { renderApp } from "@ringlet/test/renderApp";
import { act, screen } from "@testing-library/react-native";

const getTitle = () => listHeadings()[0];

async function runEvent(emitEvent: () => void) {
  await act(async () => emitEvent());
  await flushPendingWork();
}

const openLink = (app, url: string) => runEvent(() => app.services.incomingLinks.emitUrl(url));

async function openEditedForm() {
  const app = await renderApp();
  await openSection("Habits");
  await pressButton("Add habit");
  await enterText("Name", "Stretch");
  return app;
}

describe.each([
  ["a link", (services) => services.incomingLinks.emitUrl("ringlet://check-in")],
  ["a shortcut", (services) => services.appShortcuts.emitSelection("checkIn")],
  ["a reminder tap", (services) => services.reminders.emitResponse("checkIn_daily_20:00_0")],
])("%s", (_name, emitRequest) => {
  function createColdStartServices() {
    const services = {
      appShortcuts: createFakeAppShortcuts(),
      incomingLinks: createFakeIncomingLinks(),
      reminders: createFakeReminders(),
    };
    emitRequest(services);
    return services;
  }

  test("at a cold start opens its screen only after the unlock", async () => {
    await renderLockedApp(createColdStartServices());
    expect(listHeadings()).toEqual([LOCKED_TITLE]);

    await enterPin(TEST_PIN);

    expect(getTitle()).toBe("Check-in");
  });

  test("at a warm start opens its screen only after the unlock", async () => {
    const { services, suspendApp } = await renderUnlockedApp();
    await runEvent(() => services.lifecycle.emitChange("background"));
    await runEvent(() => emitRequest(services));
    await suspendApp(61_000);
    expect(listHeadings()).toEqual([LOCKED_TITLE]);
    expect(
      screen.queryByRole("heading", { name: "Check-in", includeHiddenElements: true }),
    ).toBeNull();

    await enterPin(TEST_PIN);

    expect(getTitle()).toBe("Check-in");
  });

  test("is not handled again after a later unlock", async () => {
    const app = await renderUnlockedApp(createColdStartServices());
    await pressButton("Back");

    await app.suspendApp(61_000);
    await enterPin(TEST_PIN);

    expect(getTitle()).toBe("Today");
  });

  test("is ignored during onboarding", async () => {
    await renderApp({
      data: { settings: { onboarded: false } },
      services: createColdStartServices(),
    });

    await pressButton("Skip");

    expect(getTitle()).toBe("Home");
  });
});

test.each(["Focus", "Check-in", "Wins"])("the %s shortcut opens its screen", async (title) => {
  const { appShortcuts } = (await renderApp()).services;
  const shortcut = appShortcuts.shortcuts.find((candidate) => candidate.title === title);

  await runEvent(() => appShortcuts.emitSelection(shortcut.id));

  expect(getTitle()).toBe(title);
});

test("a tap on a scheduled wins reminder opens Wins", async () => {
  const settings = { reminders: buildReminderSettings({ weeklyWinsTime: "18:00" }) };
  const { reminders } = (await renderApp({ data: { settings } })).services;
  const [reminderId] = await reminders.listScheduledReminders();

  await runEvent(() => reminders.emitResponse(reminderId));

  expect(getTitle()).toBe("Wins");
});

test.each([
  ["link", (services) => services.incomingLinks.emitUrl("ringlet://fasting")],
  ["shortcut", (services) => services.appShortcuts.emitSelection("unknown")],
  ["reminder", (services) => services.reminders.emitResponse("unknown")],
])("an unknown %s opens Today", async (_name, emitRequest) => {
  const { services } = await renderApp();
  await openSection("Habits");

  await runEvent(() => emitRequest(services));

  expect(getTitle()).toBe("Today");
});

test("a repeated link does not stack its screen", async () => {
  const app = await renderApp();
  await openLink(app, "ringlet://keeping-up");
  await openLink(app, "ringlet://keeping-up");

  await pressButton("Back");

  expect(getTitle()).toBe("Today");
});

test("a link closes an open sheet", async () => {
  const app = await openEditedForm();
  await pressButton("Choose an icon");

  await openLink(app, "ringlet://keeping-up");

  expect(screen.queryByLabelText("Close", { includeHiddenElements: true })).toBeNull();
});

test("an edited form keeps its text under a linked screen", async () => {
  const app = await openEditedForm();
  await openLink(app, "ringlet://keeping-up");

  await pressButton("Back");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Stretch");
});

test.each([
  ["Keep editing", "New habit"],
  ["Discard", "Today"],
])("a link to Today asks an edited form first: %s shows %s", async (answer, expectedTitle) => {
  const app = await openEditedForm();
  await openLink(app, "ringlet://today");

  await pressButton(answer);

  expect(getTitle()).toBe(expectedTitle);
});
