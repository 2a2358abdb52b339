import { buildCompletions, buildHabit } from "@ringlet/test/builders";
import { TEST_DEVICE_SETTINGS } from "@ringlet/test/createTestServices";
import { fireEventAsync, getButton, pressButton, pressControl } from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { screen } from "@testing-library/react-native";

const getDayCell = (day: number) => screen.getByLabelText(new RegExp(` ${day} October`));

async function openDetail({ perDay = 1, counts = {}, ...launchOptions } = {}) {
  const habit = buildHabit({ perDay, target: 7 * perDay });
  const completions = buildCompletions({ [habit.id]: counts });
  const app = await renderApp({ data: { items: [habit], completions }, ...launchOptions });
  await pressButton(/^Read, /);
  return { ...app, initialCompletions: completions };
}

describe("the day grid", () => {
  test("marks a pressed day done and updates the period progress", async () => {
    await openDetail();

    await fireEventAsync(getDayCell(12), "press");

    expect(getDayCell(12)).toBeChecked();
    expect(screen.getByText("1 of 7")).toBeOnTheScreen();
  });

  test("clears a done day that is pressed", async () => {
    const app = await openDetail({ counts: { "2027-10-12": 1 } });

    await fireEventAsync(getDayCell(12), "press");

    expect((await app.readStoredData()).completions).toEqual({});
  });

  test.each(["longPress", "accessibilityAction"])(
    "marks a past day missed on %s",
    async (eventName) => {
      await openDetail();

      await fireEventAsync(getDayCell(12), eventName, {
        nativeEvent: { actionName: "markMissed" },
      });

      expect(getDayCell(12)).toHaveAccessibleName(/missed$/);
    },
  );

  test("marks a past day missed by presses alone", async () => {
    await openDetail();

    await fireEventAsync(getDayCell(12), "press");
    await fireEventAsync(getDayCell(12), "press");
    await pressButton("Mark missed");

    expect(getDayCell(12)).toHaveAccessibleName(/missed$/);
  });

  test.each(["press", "longPress"])(
    "restores the Completion when a %s is undone",
    async (eventName) => {
      const app = await openDetail({ counts: { "2027-10-12": 1 } });
      await fireEventAsync(getDayCell(12), eventName);

      await pressButton("Undo");

      expect((await app.readStoredData()).completions).toEqual(app.initialCompletions);
    },
  );

  test("does not mark today missed", async () => {
    const app = await openDetail();

    await fireEventAsync(getDayCell(14), "longPress");

    expect((await app.readStoredData()).completions).toEqual({});
  });

  test("disables future days", async () => {
    await openDetail();

    expect(getDayCell(14)).toBeEnabled();
    expect(getDayCell(15)).toBeDisabled();
  });

  test("accepts a day before the habit was created", async () => {
    const app = await openDetail({ now: "2026-01-05T10:00" });

    await pressButton("Previous month");
    await pressControl("checkbox", /30 December/);

    expect((await app.readStoredData()).completions).toHaveProperty("2025-12.habit-1.2025-12-30");
  });

  test("numbers the days in the digits of the locale", async () => {
    const getLocale = () => ({ languageTag: "ar-EG", regionCode: "EG", uses24HourClock: null });

    await openDetail({ services: { deviceSettings: { ...TEST_DEVICE_SETTINGS, getLocale } } });

    expect(screen.getByText("٣١")).toBeOnTheScreen();
  });
});

describe("the stepper of a multi-count habit", () => {
  test.each([
    ["One more", /October, 4 of 8$/],
    ["One fewer", /October, 2 of 8$/],
  ])("changes the count with %s", async (buttonName, expectedLabel) => {
    await openDetail({ perDay: 8, counts: { "2027-10-12": 3 } });
    await fireEventAsync(getDayCell(12), "press");

    await pressButton(buttonName);
    await pressButton("Done");

    expect(getDayCell(12)).toHaveAccessibleName(expectedLabel);
  });

  test("marks a past day missed by presses alone", async () => {
    await openDetail({ perDay: 8 });
    await fireEventAsync(getDayCell(12), "press");

    await pressButton("Mark missed");

    expect(getDayCell(12)).toHaveAccessibleName(/missed$/);
  });

  test.each([
    ["Done (8 of 8)", {}],
    ["Mark all done", { "2027-10-12": 3 }],
  ])("returns to a complete day after %s", async (buttonName, counts) => {
    await openDetail({ perDay: 8, counts });
    await fireEventAsync(getDayCell(12), "press");

    await pressButton(buttonName);

    expect(screen.queryByRole("button", { name: "One more" })).toBeNull();
    expect(getDayCell(12)).toBeChecked();
  });

  test("stops at the full count", async () => {
    await openDetail({ perDay: 8, counts: { "2027-10-12": 7 } });
    await fireEventAsync(getDayCell(12), "press");

    await pressButton("One more");

    expect(getButton("One more")).toBeDisabled();
  });
});

describe("after times per day rises from 2 to 3", () => {
  beforeEach(async () => {
    await openDetail({ perDay: 2, counts: { "2027-10-11": 1, "2027-10-12": 2 } });
    await fireEventAsync(getDayCell(14), "press");
    await pressButton("Done (2 of 2)");
    await pressButton("Edit");
    await pressButton("Increase Times per day");
    await pressButton("Save");
  });

  test.each([12, 14])("the complete day %i October stays complete", (day) => {
    expect(getDayCell(day)).toBeChecked();
  });

  test("a partial day stays partial", () => {
    expect(getDayCell(11)).toHaveAccessibleName(/1 of 2$/);
  });

  test.each([
    [11, "1/3"],
    [14, "2/3"],
  ])("the stepper of %i October shows %s", async (day, expectedText) => {
    await fireEventAsync(getDayCell(day), "press");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe("after times per day falls from 2 to 1", () => {
  beforeEach(async () => {
    await openDetail({ perDay: 2, counts: { "2027-10-11": 1 } });
    await pressButton("Edit");
    await pressButton("Decrease Times per day");
    await pressButton("Save");
  });

  test("a day that meets the new count is complete", () => {
    expect(getDayCell(11)).toBeChecked();
  });

  test("a press on an earlier day adds 1 to the period", async () => {
    await fireEventAsync(getDayCell(12), "press");

    expect(screen.getByText(/^2 of \d+$/)).toBeOnTheScreen();
  });
});

test("Archive removes the habit from Today and keeps its history", async () => {
  const app = await openDetail({ counts: { "2027-10-12": 1 } });

  await pressButton("Archive");
  await pressButton("Back");

  expect(screen.getByText("Nothing due today")).toBeOnTheScreen();
  expect((await app.readStoredData()).completions).toEqual(app.initialCompletions);
});

describe("Delete", () => {
  const counts = { "2027-09-12": 1, "2027-10-12": 1 };

  test("names the history that it removes", async () => {
    await openDetail({ counts });

    await pressButton("Delete");

    expect(screen.getByText(/The 2 days you ticked go with it/)).toBeOnTheScreen();
  });

  test("keeps the history when cancelled", async () => {
    const app = await openDetail({ counts });

    await pressButton("Delete");
    await pressButton("Cancel");

    expect((await app.readStoredData()).completions).toEqual(app.initialCompletions);
  });

  test("removes the habit and its history when confirmed", async () => {
    const app = await openDetail({ counts });

    await pressButton("Delete");
    await pressButton("Delete for good");

    const { items, completions } = await app.readStoredData();
    expect({ items, completions }).toEqual({ items: {}, completions: {} });
    expect(screen.getByText("Nothing due today")).toBeOnTheScreen();
  });
});
