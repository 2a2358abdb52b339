import { listDates } from "@ringlet/domain/dates/localDate";
import type { Habit } from "@ringlet/domain/habits/habitSchema";
import { buildCompletions } from "@ringlet/test/builders";
import { buildIdeaHabit } from "@ringlet/test/ideaBuilders";
import { pressButton, pressControl } from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { screen } from "@testing-library/react-native";

/** It has no Completion since its creation, so it gets the offer of the easier level. */
const regularHabit = buildIdeaHabit("h-read", "regular");

async function openDetail(habit: Habit, completions = {}) {
  const app = await renderApp({ data: { items: [habit], completions } });
  await pressButton(new RegExp(`^${habit.name}, `));
  return app;
}

test("the first step is shown until the first Completion", async () => {
  await openDetail(buildIdeaHabit("h-read"));
  expect(screen.getByText("First step")).toBeOnTheScreen();

  await pressControl("checkbox", /14 October/);

  expect(screen.queryByText("First step")).toBeNull();
});

describe("after three weeks at the target", () => {
  beforeEach(async () => {
    const habit = buildIdeaHabit("h-read", "easy");
    const doneDates = listDates({ startDate: "2027-09-20", endDate: "2027-10-10" });
    const counts = Object.fromEntries(doneDates.map((date) => [date, 1]));
    await openDetail(habit, buildCompletions({ [habit.id]: counts }));
  });

  test("the detail offers the next level", () => {
    expect(screen.getByRole("heading", { name: "Ready for a little more?" })).toBeOnTheScreen();
    expect(screen.getByText("Read ten pages")).toBeOnTheScreen();
  });

  test("accepting sets the name and the target of the next level", async () => {
    await pressButton("Switch to Regular");

    expect(screen.getByRole("heading", { name: "Read ten pages" })).toBeOnTheScreen();
    expect(screen.getByText("0 of 5")).toBeOnTheScreen();
  });

  test("accepting is not followed by a second offer", async () => {
    await pressButton("Switch to Regular");

    expect(screen.queryByRole("button", { name: /^Switch to/ })).toBeNull();
  });
});

describe("after accepting a level with more times per day", () => {
  const habit = buildIdeaHabit("h-water", "easy");

  async function acceptOffer() {
    const doneDates = listDates({ startDate: "2027-09-20", endDate: "2027-10-10" });
    const counts = Object.fromEntries(doneDates.map((date) => [date, habit.perDay]));
    const app = await openDetail(habit, buildCompletions({ [habit.id]: counts }));
    await pressButton("Switch to Regular");
    return app;
  }

  test("a complete day stays complete", async () => {
    await acceptOffer();

    expect(screen.getByRole("checkbox", { name: / 5 October/ })).toBeChecked();
  });

  test("Undo restores perDayHistory", async () => {
    const app = await acceptOffer();

    await pressButton("Undo");

    expect(Object.values((await app.readStoredData()).items)).toEqual([habit]);
  });
});

test("accepting the easier level renames the habit", async () => {
  await openDetail(regularHabit);

  await pressButton("Switch to Easy");

  expect(screen.getByRole("heading", { name: "Read two pages" })).toBeOnTheScreen();
});

test("Undo restores the previous level", async () => {
  const app = await openDetail(regularHabit);
  await pressButton("Switch to Easy");

  await pressButton("Undo");

  expect(Object.values((await app.readStoredData()).items)).toEqual([regularHabit]);
});

test("dismissing an offer hides it and keeps the level", async () => {
  await openDetail(regularHabit);

  await pressButton("Not now");

  expect(screen.queryByRole("button", { name: "Switch to Easy" })).toBeNull();
  expect(screen.getByRole("heading", { name: "Read ten pages" })).toBeOnTheScreen();
});
