import { MINUTE_MS } from "@ringlet/domain/dates/localDate";
import { buildActivityData } from "@ringlet/test/activityBuilders";
import { buildHabit } from "@ringlet/test/builders";
import {
  advanceTime,
  openRootTab,
  openSection,
  pressButton,
  pressControl,
} from "@ringlet/test/interactions";
import type { LaunchOptions } from "@ringlet/test/launchOptions";
import { renderApp } from "@ringlet/test/renderApp";
import { screen } from "@testing-library/react-native";

const data = buildActivityData([
  { date: "2026-12-31", text: "Old secret" },
  { date: "2027-03-09", text: "March secret" },
  { date: "2027-10-05", text: "October secret" },
]);
const adultData = { ...data, settings: { ageConfirmed18: true } };

const EXPECTED_SHARED_TEXT = `My 2027 in Ringlet
2 days with something done
4 habit ticks
2 home tasks
50 min of focus
2 wins
2 goals reached
2 milestones
2 tracker updates
4 chores and catch-ups
2 check-ins`;

async function openYear(options: LaunchOptions = { data }) {
  const app = await renderApp(options);
  await openRootTab("Year");
  return app;
}

describe("Share", () => {
  test("acceptance check 9, with notes, names and fasts the shared text has only counts", async () => {
    const { services } = await openYear({ data: adultData });

    await pressButton("Share");
    await pressButton("Share this text");

    expect(services.shareSheet.sharedTexts).toEqual([EXPECTED_SHARED_TEXT]);
  });

  test("shows the exact text before anything is shared", async () => {
    const { services } = await openYear();

    await pressButton("Share");

    expect(screen.getByText(EXPECTED_SHARED_TEXT)).toBeOnTheScreen();
    expect(services.shareSheet.sharedTexts).toEqual([]);
  });

  test("reports a share sheet that fails to open", async () => {
    const shareSheet = {
      sharedTexts: [],
      shareText: () => Promise.reject(new Error("No activity")),
    };
    await openYear({ data, services: { shareSheet } });

    await pressButton("Share");
    await pressButton("Share this text");

    expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t open sharing/);
  });
});

test("a section without records has no total", async () => {
  await openYear({ data: { ...data, wins: {} } });

  expect(screen.getByLabelText("4 habit ticks")).toBeOnTheScreen();
  expect(screen.queryByLabelText("0 wins")).toBeNull();
});

test("a press on a month opens it with its own totals", async () => {
  await openYear();

  await pressButton("March, 1 day with something done");

  expect(screen.getByRole("heading", { name: "March 2027" })).toBeOnTheScreen();
  expect(screen.getByLabelText("25 min of focus")).toBeOnTheScreen();
});

test("a press on a day lists what was done", async () => {
  await openYear();
  await pressControl("radio", "Month");

  await pressControl("radio", / 5 October, 10 things done/);

  expect(
    screen.getByRole("button", { name: "October secret, Habits · 2 times" }),
  ).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Focus, 25 min" })).toBeOnTheScreen();
  expect(screen.queryByText("March secret")).toBeNull();
});

test("a listed check-in opens on its own date", async () => {
  await openYear();
  await pressButton(/^March, /);
  await pressControl("radio", / 9 March, /);

  await pressButton("Check-in, Good");

  expect(screen.getByLabelText("Note")).toHaveDisplayValue("March secret");
});

test("an earlier year shows its own totals", async () => {
  await openYear();

  await pressButton("Previous year");

  expect(screen.getByRole("heading", { name: "In 2026" })).toBeOnTheScreen();
  expect(screen.getByLabelText("1 win")).toBeOnTheScreen();
});

test("fasts are hidden before the age gate", async () => {
  await openYear();

  expect(screen.queryByText(/fast/i)).toBeNull();
});

test("fasts are counted after the age gate", async () => {
  await openYear({ data: adultData });

  expect(screen.getByLabelText("2 fasts logged")).toBeOnTheScreen();
});

test("the new year opens empty at midnight", async () => {
  await openYear({ data, now: "2027-12-31T23:59" });

  await advanceTime(MINUTE_MS);

  expect(screen.getByRole("heading", { name: "2028" })).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "A fresh page" })).toBeOnTheScreen();
});

test("a completion on Today is counted when Year is opened from Home", async () => {
  await renderApp({ data: { items: [buildHabit()] } });
  await pressControl("checkbox", "Read");

  await openSection("Year");

  expect(screen.getByLabelText("1 habit tick")).toBeOnTheScreen();
});
