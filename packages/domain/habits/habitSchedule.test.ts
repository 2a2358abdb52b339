import { habitScheduleArbitrary, localDateArbitrary } from "@ringlet/test/arbitraries";
import fc from "fast-check";
import { expect, test } from "vitest";
import { listPeriodDates } from "../dates/period";
import { MONDAY_TO_FRIDAY_MASK } from "../dates/weekdays";
import { isScheduledOn } from "./habitProgress";
import {
  findSchedulePreset,
  findTargetIssue,
  getMaxReachableTarget,
  getPresetSchedule,
  rescaleTarget,
  SCHEDULE_PRESETS,
} from "./habitSchedule";

const dailySchedule = getPresetSchedule("everyDay", 1);

test.each(SCHEDULE_PRESETS)("the schedule of the preset %s is recognised", (preset) => {
  expect(findSchedulePreset(getPresetSchedule(preset, 8))).toBe(preset);
});

test("a monthly schedule matches no preset", () => {
  expect(findSchedulePreset({ ...dailySchedule, period: "month" })).toBeUndefined();
});

test.each([
  [7, 1, 8, 56],
  [56, 8, 2, 14],
  [1, 8, 2, 2],
  [10, 3, 3, 10],
])("target %i at perDay %i rescales at perDay %i to %i", (target, perDay, nextPerDay, expected) => {
  expect(rescaleTarget(target, perDay, nextPerDay)).toBe(expected);
});

test.each([
  ["belowPerDay", { perDay: 8 }, 8],
  ["unreachable", { weekdays: MONDAY_TO_FRIDAY_MASK }, 5],
  ["aboveLimit", { period: "month", perDay: 9, target: 252 }, 198],
] as const)("the target issue %s suggests a target", (reason, overrides, suggestedTarget) => {
  expect(findTargetIssue({ ...dailySchedule, ...overrides })).toEqual({ reason, suggestedTarget });
});

test("a suggested target has no issue", () => {
  fc.assert(
    fc.property(habitScheduleArbitrary, fc.integer({ min: 1, max: 400 }), (schedule, target) => {
      const issue = findTargetIssue({ ...schedule, target });
      fc.pre(issue !== null);
      expect(findTargetIssue({ ...schedule, target: issue.suggestedTarget })).toBeNull();
    }),
  );
});

test("the maximum reachable target fits every period", () => {
  fc.assert(
    fc.property(habitScheduleArbitrary, localDateArbitrary, (schedule, dateInPeriod) => {
      const scheduledDates = listPeriodDates(schedule.period, dateInPeriod).filter((date) =>
        isScheduledOn(schedule, date),
      );
      expect(getMaxReachableTarget(schedule)).toBeLessThanOrEqual(
        scheduledDates.length * schedule.perDay,
      );
    }),
  );
});
