import { type CompletionLog, getCompletionCount } from "../completions/completionLog";
import { getWeekdayIndex, type LocalDate } from "../dates/localDate";
import { listPeriodDates } from "../dates/period";
import { hasWeekday } from "../dates/weekdays";
import type { Habit, HabitSchedule } from "./habitSchema";

export function isScheduledOn(schedule: HabitSchedule, date: LocalDate): boolean {
  return hasWeekday(schedule.weekdays, getWeekdayIndex(date));
}

/** Returns the sum of the habit's counts in the period that contains `date`. */
export function getPeriodProgress(
  habit: Habit,
  completions: CompletionLog,
  date: LocalDate,
): number {
  return listPeriodDates(habit.period, date).reduce(
    (sum, periodDate) => sum + getCompletionCount(completions, habit.id, periodDate),
    0,
  );
}

/** Returns the progress that an even pace over the scheduled days reaches by the end of `date`. */
export function getExpectedProgress(schedule: HabitSchedule, date: LocalDate): number {
  const scheduledDates = listPeriodDates(schedule.period, date).filter((periodDate) =>
    isScheduledOn(schedule, periodDate),
  );
  const elapsedCount = scheduledDates.filter((scheduledDate) => scheduledDate <= date).length;
  return Math.ceil((schedule.target * elapsedCount) / scheduledDates.length);
}
