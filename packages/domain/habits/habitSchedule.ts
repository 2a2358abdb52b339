import { EVERY_DAY_MASK, listWeekdayIndexes, MONDAY_TO_FRIDAY_MASK } from "../dates/weekdays";
import { type HabitSchedule, MAX_HABIT_TARGET } from "./habitSchema";

export const SCHEDULE_PRESETS = ["everyDay", "weekdays", "threeTimesAWeek", "onceAWeek"] as const;
export type SchedulePreset = (typeof SCHEDULE_PRESETS)[number];

const PRESET_DAYS: Record<SchedulePreset, { dayCount: number; weekdays: number }> = {
  everyDay: { dayCount: 7, weekdays: EVERY_DAY_MASK },
  weekdays: { dayCount: 5, weekdays: MONDAY_TO_FRIDAY_MASK },
  threeTimesAWeek: { dayCount: 3, weekdays: EVERY_DAY_MASK },
  onceAWeek: { dayCount: 1, weekdays: EVERY_DAY_MASK },
};

export function getPresetSchedule(preset: SchedulePreset, perDay: number): HabitSchedule {
  const { dayCount, weekdays } = PRESET_DAYS[preset];
  return { period: "week", target: dayCount * perDay, perDay, weekdays };
}

export function findSchedulePreset(schedule: HabitSchedule): SchedulePreset | undefined {
  return SCHEDULE_PRESETS.find((preset) =>
    isSameSchedule(schedule, getPresetSchedule(preset, schedule.perDay)),
  );
}

export function isSameSchedule(left: HabitSchedule, right: HabitSchedule): boolean {
  return (
    left.period === right.period &&
    left.target === right.target &&
    left.perDay === right.perDay &&
    left.weekdays === right.weekdays
  );
}

/** Returns the target that keeps the number of full days per period when `perDay` changes. */
export function rescaleTarget(target: number, previousPerDay: number, nextPerDay: number): number {
  if (nextPerDay === previousPerDay) return target;
  return Math.max(1, Math.round(target / previousPerDay)) * nextPerDay;
}

/** Returns the largest target that fits every period, including the shortest month or quarter. */
export function getMaxReachableTarget({ period, perDay, weekdays }: HabitSchedule): number {
  const weekdayCount = listWeekdayIndexes(weekdays).length;
  // The shortest month is 4 weeks, and the shortest quarter is one day less than 13 weeks.
  const dayCounts = { week: weekdayCount, month: 4 * weekdayCount, quarter: 13 * weekdayCount - 1 };
  return dayCounts[period] * perDay;
}

/**
 * Returns `schedule` on `weekdays`. A target that needs every scheduled day still does; any other
 * target is lowered if it no longer fits. An empty mask keeps the target.
 */
export function applyWeekdays(schedule: HabitSchedule, weekdays: number): HabitSchedule {
  const nextSchedule = { ...schedule, weekdays };
  if (weekdays === 0) return nextSchedule;
  const maxTarget = getMaxReachableTarget(nextSchedule);
  const needsEveryDay = schedule.target === getMaxReachableTarget(schedule);
  const target = needsEveryDay ? maxTarget : Math.min(schedule.target, maxTarget);
  return { ...nextSchedule, target };
}

export type TargetIssue = {
  reason: "belowPerDay" | "aboveLimit" | "unreachable";
  suggestedTarget: number;
};

export function findTargetIssue(schedule: HabitSchedule): TargetIssue | null {
  const { target, perDay } = schedule;
  if (target < perDay) return { reason: "belowPerDay", suggestedTarget: perDay };
  const reachableTarget = getMaxReachableTarget(schedule);
  if (target > reachableTarget && reachableTarget <= MAX_HABIT_TARGET) {
    return { reason: "unreachable", suggestedTarget: reachableTarget };
  }
  if (target > MAX_HABIT_TARGET) {
    return {
      reason: "aboveLimit",
      suggestedTarget: Math.floor(MAX_HABIT_TARGET / perDay) * perDay,
    };
  }
  return null;
}
