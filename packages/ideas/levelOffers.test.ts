import { addDays } from "@ringlet/domain/dates/localDate";
import type { Habit, IdeaLevel } from "@ringlet/domain/habits/habitSchema";
import { buildCompletions } from "@ringlet/test/builders";
import { buildIdeaHabit } from "@ringlet/test/ideaBuilders";
import { TODAY } from "@ringlet/test/launchOptions";
import { expect, test } from "vitest";
import { getLevelOffer } from "./levelOffers";

const CURRENT_MONDAY = "2027-10-11";
const MONDAY_THREE_WEEKS_AGO = "2027-09-20";

/** `weeklyCounts` ends with last week. The targets of "h-read" are 3, 5 and 7 a week. */
function getOffer(level: IdeaLevel, weeklyCounts: number[], overrides: Partial<Habit> = {}) {
  const habit = buildIdeaHabit("h-read", level, overrides);
  const entries = weeklyCounts.flatMap((count, weekIndex) => {
    const monday = addDays(CURRENT_MONDAY, 7 * (weekIndex - weeklyCounts.length));
    return Array.from({ length: count }, (_, dayIndex) => [addDays(monday, dayIndex), 1]);
  });
  return getLevelOffer(habit, buildCompletions({ [habit.id]: Object.fromEntries(entries) }), TODAY);
}

test("three periods at the target offer the next level", () => {
  expect(getOffer("easy", [3, 4, 3])).toEqual({
    direction: "harder",
    level: "regular",
    name: "Read ten pages",
    schedule: { period: "week", target: 5, perDay: 1, weekdays: 127 },
  });
});

test("one period below the target prevents the offer of the next level", () => {
  expect(getOffer("easy", [3, 2, 3])).toBeNull();
});

test("two periods under half of the target offer the easier level", () => {
  expect(getOffer("regular", [5, 2, 0])).toMatchObject({ direction: "easier", level: "easy" });
});

test("exactly half of the target does not offer the easier level", () => {
  expect(getOffer("regular", [2, 2], { target: 4 })).toBeNull();
});

test("Stretch has no next level", () => {
  expect(getOffer("stretch", [7, 7, 7])).toBeNull();
});

test("Easy has no easier level", () => {
  expect(getOffer("easy", [0, 0])).toBeNull();
});

test.each<Partial<Habit>>([
  { createdAt: "2027-09-22T12:00:00.000Z" },
  { scheduleStartDate: "2027-09-21" },
  { offerDismissedDate: "2027-09-21" },
])("a period that started before %o does not count", (overrides) => {
  expect(getOffer("easy", [3, 3, 3], overrides)).toBeNull();
});

test("a period that starts on scheduleStartDate counts", () => {
  const offer = getOffer("easy", [3, 3, 3], { scheduleStartDate: MONDAY_THREE_WEEKS_AGO });
  expect(offer?.level).toBe("regular");
});

test("a monthly habit is evaluated by calendar month", () => {
  const habit = buildIdeaHabit("h-read", "easy", { period: "month", target: 1 });
  const completions = buildCompletions({
    [habit.id]: { "2027-07-31": 1, "2027-08-01": 1, "2027-09-30": 1 },
  });
  expect(getLevelOffer(habit, completions, "2027-10-31")?.level).toBe("regular");
});

test.each<Partial<Habit>>([
  { archived: true },
  { sourceIdeaId: null },
  { sourceIdeaId: "h-unknown" },
  { ideaLevel: null },
])("a habit with %o gets no offer", (overrides) => {
  expect(getOffer("easy", [3, 3, 3], overrides)).toBeNull();
});

test("an offer keeps a name that the user changed", () => {
  expect(getOffer("easy", [3, 3, 3], { name: "Read Dune" })?.name).toBe("Read Dune");
});

test("the next level does not lower a target that the user raised", () => {
  expect(getOffer("easy", [7, 7, 7], { target: 7 })?.schedule.target).toBe(7);
});

test("the easier level does not raise a target that the user lowered", () => {
  expect(getOffer("regular", [0, 0], { target: 1 })?.schedule.target).toBe(1);
});

test("there is no offer when neither the name nor the schedule would change", () => {
  expect(getOffer("easy", [7, 7, 7], { name: "Read Dune", target: 7 })).toBeNull();
});
