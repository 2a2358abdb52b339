import { buildHabit } from "@ringlet/test/builders";
import { TODAY } from "@ringlet/test/launchOptions";
import { expect, test } from "vitest";
import type { Habit } from "./habitSchema";
import { getNextPerDayHistory, getPerDayOn } from "./perDayHistory";

const habit = buildHabit({ perDay: 4 });

function changePerDay(previous: Habit, nextPerDay: number, { today = TODAY, todayCount = 0 } = {}) {
  const perDayHistory = getNextPerDayHistory(previous, { nextPerDay, today, todayCount });
  return { ...previous, perDay: nextPerDay, perDayHistory };
}

test.each([
  ["2027-09-30", 4],
  ["2027-10-01", 8],
  ["2027-10-13", 8],
  ["2027-10-14", 2],
])("after changes on 1 and 14 October, perDay on %s is %i", (date, expectedPerDay) => {
  const changedHabit = changePerDay(changePerDay(habit, 8, { today: "2027-10-01" }), 2);

  expect(getPerDayOn(changedHabit, date)).toBe(expectedPerDay);
});

test.each([
  [3, 8],
  [4, 4],
])(
  "a rise from 4 to 8 at a count of %i gives today a perDay of %i",
  (todayCount, expectedPerDay) => {
    expect(getPerDayOn(changePerDay(habit, 8, { todayCount }), TODAY)).toBe(expectedPerDay);
  },
);

test.each([
  [0, "2027-10-13"],
  [4, TODAY],
])("two changes on one date at a count of %i record one entry", (todayCount, endDate) => {
  const changedHabit = changePerDay(changePerDay(habit, 6, { todayCount }), 8, { todayCount });

  expect(changedHabit.perDayHistory).toEqual([{ endDate, perDay: 4 }]);
});

test("an unchanged perDay records no entry", () => {
  expect(changePerDay(habit, 4).perDayHistory).toEqual([]);
});
