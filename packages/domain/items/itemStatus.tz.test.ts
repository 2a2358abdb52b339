import { habitScheduleArbitrary, localDateArbitrary } from "@ringlet/test/arbitraries";
import { buildCompletions, buildHabit } from "@ringlet/test/builders";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import type { LocalDate } from "../dates/localDate";
import { listPeriodDates } from "../dates/period";
import { MONDAY_TO_FRIDAY_MASK } from "../dates/weekdays";
import { getMaxReachableTarget } from "../habits/habitSchedule";
import type { Habit } from "../habits/habitSchema";
import { getItemStatus } from "./itemStatus";

type CountsByDate = Record<LocalDate, number>;

function getHabitStatus(habit: Habit, counts: CountsByDate, date: LocalDate) {
  return getItemStatus(habit, buildCompletions({ [habit.id]: counts }), date);
}

/** Returns the counts of a user who completes the habit exactly on the dates on which it is due. */
function completeDueDates(habit: Habit, dateInPeriod: LocalDate): CountsByDate {
  const counts: CountsByDate = {};
  for (const date of listPeriodDates(habit.period, dateInPeriod)) {
    if (getHabitStatus(habit, counts, date).state === "due") counts[date] = habit.perDay;
  }
  return counts;
}

test.each([
  ["2027-01-02", "notDue"],
  ["2027-01-04", "due"],
])("with a weekly target met in ISO week 53, the state on %s is %s", (date, expectedState) => {
  const counts = { "2026-12-30": 1, "2026-12-31": 1, "2027-01-01": 1 };

  expect(getHabitStatus(buildHabit({ target: 3 }), counts, date).state).toBe(expectedState);
});

test.each([
  ["week", 1],
  ["month", 3],
  ["quarter", 7],
] as const)("progress is the sum of the counts in the %s", (period, periodProgress) => {
  const habit = buildHabit({ period, perDay: 8, target: 56 });
  const counts = { "2027-09-30": 8, "2027-10-01": 4, "2027-11-01": 2, "2027-11-15": 1 };

  expect(getHabitStatus(habit, counts, "2027-11-16")).toMatchObject({ periodProgress });
});

test("a missed day adds no progress", () => {
  expect(getHabitStatus(buildHabit(), { "2027-10-13": 0 }, "2027-10-14")).toMatchObject({
    periodProgress: 0,
  });
});

test("a habit is not due outside its weekdays", () => {
  const habit = buildHabit({ target: 5, weekdays: MONDAY_TO_FRIDAY_MASK });

  expect(getHabitStatus(habit, {}, "2027-10-16").state).toBe("notDue");
});

test("an archived habit is not due", () => {
  expect(getHabitStatus(buildHabit({ archived: true }), {}, "2027-10-14").state).toBe("notDue");
});

test.each([
  [2, "due"],
  [3, "done"],
  [8, "done"],
])("with perDay 3, a count of %i is %s", (count, expectedState) => {
  const habit = buildHabit({ perDay: 3, target: 21 });

  expect(getHabitStatus(habit, { "2027-10-14": count }, "2027-10-14").state).toBe(expectedState);
});

describe("the pace", () => {
  const habit = buildHabit({ target: 3 });

  test("of three times a week is Monday, Wednesday and Friday", () => {
    expect(Object.keys(completeDueDates(habit, "2027-10-14"))).toEqual([
      "2027-10-11",
      "2027-10-13",
      "2027-10-15",
    ]);
  });

  test("makes Tuesday on track after a count on Monday", () => {
    expect(getHabitStatus(habit, { "2027-10-11": 1 }, "2027-10-12").state).toBe("onTrack");
  });

  test("makes Tuesday due without a count on Monday", () => {
    expect(getHabitStatus(habit, {}, "2027-10-12").state).toBe("due");
  });

  test("ignores the count of the date itself", () => {
    expect(getHabitStatus(habit, { "2027-10-11": 1 }, "2027-10-11").isOptional).toBe(false);
  });

  test("meets every reachable target", () => {
    fc.assert(
      fc.property(habitScheduleArbitrary, localDateArbitrary, (schedule, date) => {
        const target = Math.min(schedule.target, getMaxReachableTarget(schedule));
        const counts = completeDueDates(buildHabit({ ...schedule, target }), date);
        expect(Object.keys(counts)).toHaveLength(Math.ceil(target / schedule.perDay));
      }),
      { numRuns: 50 },
    );
  });
});
