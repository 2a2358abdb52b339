import { MINUTE_MS } from "@ringlet/domain/dates/localDate";
import {
  advanceTime,
  enterText,
  openRootTab,
  openSection,
  pressButton,
} from "@ringlet/test/interactions";
import { listRenderedElements } from "@ringlet/test/listRenderedElements";
import { renderApp } from "@ringlet/test/renderApp";
import { screen } from "@testing-library/react-native";

const PRESS_THROTTLE_MS = 600;

const getTimer = () => screen.getByRole("timer");
const getTimerButton = () => screen.getByRole("button", { name: /^Focus, .* left$/ });

async function openFocus() {
  const app = await renderApp();
  await openSection("Focus");
  return app;
}

async function startFocus() {
  const app = await openFocus();
  await pressButton("Start");
  await advanceTime(PRESS_THROTTLE_MS);
  return app;
}

async function leaveForTab(tabName: string) {
  await pressButton("Back");
  await openRootTab(tabName);
}

async function saveTimerLength(label: string, text: string) {
  await openFocus();
  await pressButton("Timer lengths");
  await enterText(label, text);
  await pressButton("Save");
}

function hasAncestor(element, componentName: string): boolean {
  if (element === null) return false;
  return element.type.name === componentName || hasAncestor(element.parent, componentName);
}

test("acceptance check 6, a pause is not part of today's total", async () => {
  await startFocus();
  expect(screen.getByLabelText("0 min today")).toBeOnTheScreen();

  await advanceTime(2 * MINUTE_MS);
  await pressButton("Pause");
  await advanceTime(MINUTE_MS);
  await pressButton("Resume");
  await advanceTime(MINUTE_MS);
  await pressButton("Stop");

  expect(screen.getByLabelText("3 min today")).toBeOnTheScreen();
});

test("the countdown shows every second", async () => {
  await startFocus();

  for (const expectedTime of [/^24:59/, /^24:58/, /^24:57/]) {
    await advanceTime(1000);
    expect(getTimer()).toHaveTextContent(expectedTime);
  }
});

test("the countdown includes the time spent in the background", async () => {
  const app = await startFocus();

  await app.suspendApp(10 * MINUTE_MS);

  expect(getTimer()).toHaveTextContent(/^15:00/);
});

test("a break starts only when its offer is accepted", async () => {
  const app = await startFocus();
  await app.suspendApp(27 * MINUTE_MS);

  await pressButton("Start break");

  expect(getTimer()).toHaveTextContent("5:00Break");
});

test("stopping within a minute explains that nothing was saved", async () => {
  await startFocus();

  await pressButton("Stop");

  expect(screen.getByText("That was under a minute, so it wasn’t saved")).toBeOnTheScreen();
});

test.each(["Stop", "Pause"])("a double tap on Start does not trigger %s", async (buttonName) => {
  await openFocus();

  await pressButton("Start");
  await pressButton(buttonName);

  expect(screen.getByRole("button", { name: "Pause" })).toBeOnTheScreen();
});

test.each([
  ["Pause", "Resume"],
  ["Stop", "Start"],
])("a double tap on %s does not trigger %s", async (firstName, secondName) => {
  await startFocus();

  await pressButton(firstName);
  await pressButton(secondName);

  expect(screen.getByRole("button", { name: secondName })).toBeOnTheScreen();
});

test.each(["Pause", "Stop", "Back"])("%s releases the wake lock", async (buttonName) => {
  const { services } = await startFocus();
  expect(services.wakeLock.isHeld).toBe(true);

  await pressButton(buttonName);

  expect(services.wakeLock.isHeld).toBe(false);
});

test.each(["Today", "Home"])("%s shows the running timer after a restart", async (tabName) => {
  const app = await startFocus();

  await app.restartApp(5 * MINUTE_MS);
  await openRootTab(tabName);

  expect(getTimerButton()).toHaveAccessibleName("Focus, 20:00 left");
});

test("the timer can be paused from Today", async () => {
  await startFocus();
  await leaveForTab("Today");

  await pressButton("Pause");

  expect(getTimerButton()).toHaveAccessibleName("Focus, Paused · 25:00 left");
});

test.each([
  ["Focus", "SessionRing"],
  ["Today", "ActiveSessionRow"],
  ["Home", "CountdownCard"],
])("on %s, one second re-renders only %s", async (screenName, componentName) => {
  await startFocus();
  if (screenName !== "Focus") await leaveForTab(screenName);
  await advanceTime(1000);

  const elements = await listRenderedElements(() => advanceTime(1000));

  expect(elements.length).toBeGreaterThan(0);
  expect(elements.every((element) => hasAncestor(element, componentName))).toBe(true);
});

test("a saved focus length sets the timer", async () => {
  await saveTimerLength("Focus minutes", "90");

  expect(getTimer()).toHaveTextContent(/^90:00/);
});

test.each([
  ["Focus minutes", "4", "Focus minutes must be at least 5."],
  ["Focus minutes", "12.345", "Focus minutes must be a whole number."],
  ["Break minutes", "31", "Break minutes can be at most 30."],
])("%s of %s is rejected and stays typed", async (label, text, expectedMessage) => {
  await saveTimerLength(label, text);

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});
