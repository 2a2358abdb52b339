import { listDoneDates } from "@ringlet/domain/completions/completionLog";
import { DAY_MS, MINUTE_MS } from "@ringlet/domain/dates/localDate";
import { buildCompletions, buildHabit } from "@ringlet/test/builders";
import { TEST_DEVICE_SETTINGS } from "@ringlet/test/createTestServices";
import { advanceTime, pressButton, pressControl } from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { screen } from "@testing-library/react-native";

const habit = buildHabit();
const data = { items: [habit] };
const doneData = { ...data, completions: buildCompletions({ [habit.id]: { "2027-10-14": 1 } }) };

async function readDoneDates(app) {
  return listDoneDates((await app.readStoredData()).completions, habit.id, "2027-10");
}

test("Today shows the new date at midnight", async () => {
  await renderApp({ data: doneData, now: "2027-10-14T23:59" });

  await advanceTime(MINUTE_MS);

  expect(screen.getByText(/15 October/)).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: "Read" })).not.toBeChecked();
});

test("Today shows the new date on a return to the foreground", async () => {
  const app = await renderApp({ data: doneData });

  await app.suspendApp(2 * DAY_MS);

  expect(screen.getByText(/16 October/)).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: "Read" })).not.toBeChecked();
});

test("the previous day's Undo is absent on a return to the foreground", async () => {
  const app = await renderApp({ data });
  await pressControl("checkbox", "Read");

  await app.suspendApp(DAY_MS);

  expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
});

test("a count has the new date when the app stays open from 23:59 to 00:01", async () => {
  const app = await renderApp({ data, now: "2027-10-14T23:59" });
  await advanceTime(2 * MINUTE_MS);

  await pressControl("checkbox", "Read");

  expect(await readDoneDates(app)).toEqual(["2027-10-15"]);
});

test("with a US locale, a count on Sunday belongs to the week that began on Monday", async () => {
  const getLocale = () => ({ languageTag: "en-US", regionCode: "US", uses24HourClock: false });
  const deviceSettings = { ...TEST_DEVICE_SETTINGS, getLocale };
  await renderApp({ data: doneData, now: "2027-10-17T10:00", services: { deviceSettings } });

  await pressControl("checkbox", "Read");

  expect(screen.getByText("2 of 7 this week")).toBeOnTheScreen();
});

describe("Count for yesterday", () => {
  test("moves the count to the previous date", async () => {
    const app = await renderApp({ data, now: "2027-10-14T00:30" });
    await pressControl("checkbox", "Read");

    await pressButton("Count for yesterday");

    expect(screen.getByRole("checkbox", { name: "Read" })).not.toBeChecked();
    expect(await readDoneDates(app)).toEqual(["2027-10-13"]);
  });

  test("is undone with the previous Completions of both dates", async () => {
    const app = await renderApp({ data, now: "2027-10-14T00:30" });
    await pressControl("checkbox", "Read");
    const expectedCompletions = (await app.readStoredData()).completions;
    await pressButton("Count for yesterday");

    await pressButton("Undo");

    expect((await app.readStoredData()).completions).toEqual(expectedCompletions);
  });

  test("shows the previous date's new count for a multi-count habit", async () => {
    const items = [buildHabit({ perDay: 4, target: 28 })];
    const completions = buildCompletions({ [habit.id]: { "2027-10-13": 2 } });
    await renderApp({ data: { items, completions }, now: "2027-10-14T00:30" });
    await pressControl("checkbox", /^Read/);

    await pressButton("Count for yesterday");

    expect(screen.getByText("Read: yesterday is now 3 of 4")).toBeOnTheScreen();
  });

  const newHabit = buildHabit({ createdAt: new Date("2027-10-15T00:10").toISOString() });

  test.each([
    ["from 04:00", { data, now: "2027-10-15T04:00" }],
    ["when yesterday is done", { data: doneData, now: "2027-10-15T00:30" }],
    [
      "for an item created after midnight",
      { data: { items: [newHabit] }, now: "2027-10-15T00:30" },
    ],
  ])("is not offered %s", async (_description, launchOptions) => {
    await renderApp(launchOptions);

    await pressControl("checkbox", "Read");

    expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Count for yesterday" })).toBeNull();
  });
});
