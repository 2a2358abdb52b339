import { buildChore, buildCompletions, buildHabit } from "@ringlet/test/builders";
import { TODAY } from "@ringlet/test/launchOptions";
import { expect, test } from "vitest";
import { toDateTime, toTimestamp } from "../dates/localDate";
import { canBackdateCompletion } from "./backdating";

const YESTERDAY = "2027-10-13";
const THURSDAY_MASK = 0b000_1000;
const now = toTimestamp(TODAY, "00:30");

test.each([
  ["00:00", true],
  ["03:59", true],
  ["04:00", false],
  ["23:59", false],
])("at %s the result is %s", (time, expected) => {
  expect(canBackdateCompletion(buildHabit(), {}, toTimestamp(TODAY, time))).toBe(expected);
});

test.each([
  [7, true],
  [8, false],
])("with %i of 8 done yesterday the result is %s", (count, expected) => {
  const habit = buildHabit({ perDay: 8, target: 56 });
  const completions = buildCompletions({ [habit.id]: { [YESTERDAY]: count, [TODAY]: 1 } });

  expect(canBackdateCompletion(habit, completions, now)).toBe(expected);
});

test.each([
  [YESTERDAY, "23:59", true],
  [TODAY, "00:00", false],
])("for an item created on %s at %s the result is %s", (date, time, expected) => {
  const habit = buildHabit({ createdAt: toDateTime(toTimestamp(date, time)) });

  expect(canBackdateCompletion(habit, {}, now)).toBe(expected);
});

test("a habit that was not scheduled yesterday cannot be backdated", () => {
  expect(canBackdateCompletion(buildHabit({ weekdays: THURSDAY_MASK }), {}, now)).toBe(false);
});

test.each([
  ["2027-10-06", true],
  ["2027-10-07", false],
])("for a weekly chore done on %s and today the result is %s", (previousDate, expected) => {
  const chore = buildChore();
  const completions = buildCompletions({ [chore.id]: { [previousDate]: 1, [TODAY]: 1 } });

  expect(canBackdateCompletion(chore, completions, now)).toBe(expected);
});
