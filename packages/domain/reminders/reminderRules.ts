import type { CheckIn } from "../checkIns/checkInSchema";
import { type CompletionLog, getCompletionCount } from "../completions/completionLog";
import { addDays, type LocalDate, type LocalTime } from "../dates/localDate";
import { getPeriodRange } from "../dates/period";
import { EVERY_DAY_MASK } from "../dates/weekdays";
import { getPeriodProgress } from "../habits/habitProgress";
import { getDueDate } from "../items/dueDate";
import { getInterval, getLastDoneDate } from "../items/intervalSchedule";
import { type Item, isItemActive } from "../items/itemSchema";
import type { Destination } from "../links/appLinks";
import { type DatedRecord, listRecordsInRange, type MonthlyLog } from "../records/monthlyLog";
import type { Win } from "../wins/winSchema";
import type { ReminderSettings } from "./reminderSettingsSchema";

const SUNDAY_MASK = 0b100_0000;

export type ReminderSources = {
  settings: ReminderSettings;
  items: Item[];
  completions: CompletionLog;
  checkIns: MonthlyLog<CheckIn>;
  wins: MonthlyLog<Win>;
};

/** A reminder that is due at `time` on `weekdays` from `startDate` on, unless that date is done. */
export type ReminderRule = {
  destination: Destination;
  time: LocalTime;
  weekdays: number;
  startDate: LocalDate;
  isDoneOn(date: LocalDate): boolean;
};

/** When rules merge into one reminder, the earliest in this list supplies the destination. */
export function listReminderRules(sources: ReminderSources, today: LocalDate): ReminderRule[] {
  const { checkInTime, weeklyWinsTime } = sources.settings;
  const rules = [...listHabitRules(sources, today), ...listRecurringItemRules(sources, today)];
  if (checkInTime) {
    rules.push({
      destination: "checkIn",
      time: checkInTime,
      weekdays: EVERY_DAY_MASK,
      startDate: today,
      isDoneOn: (date) => hasRecordOn(sources.checkIns, date),
    });
  }
  if (weeklyWinsTime) {
    rules.push({
      destination: "wins",
      time: weeklyWinsTime,
      weekdays: SUNDAY_MASK,
      startDate: today,
      isDoneOn: (date) => hasRecordOn(sources.wins, date),
    });
  }
  return rules;
}

function listHabitRules({ items, completions }: ReminderSources, today: LocalDate): ReminderRule[] {
  const habits = items.filter(isItemActive).filter((item) => item.kind === "habit");
  return habits.flatMap((habit) => {
    if (habit.reminderTime === null) return [];
    const isTargetMet = getPeriodProgress(habit, completions, today) >= habit.target;
    return {
      destination: "today",
      time: habit.reminderTime,
      weekdays: habit.weekdays,
      startDate: isTargetMet ? addDays(getPeriodRange(habit.period, today).endDate, 1) : today,
      isDoneOn: (date) => getCompletionCount(completions, habit.id, date) >= habit.perDay,
    };
  });
}

/** Includes a chore only when its `reminder` is true. A person has no such field. */
export function listRemindedRecurringItems(items: Item[]) {
  return items
    .filter((item) => item.kind === "chore" || item.kind === "person")
    .filter((item) => isItemActive(item) && (item.kind === "person" || item.reminder));
}

function listRecurringItemRules(
  { items, completions, settings }: ReminderSources,
  today: LocalDate,
): ReminderRule[] {
  const time = settings.recurringItemsTime;
  if (time === null) return [];
  return listRemindedRecurringItems(items).map((item) => ({
    destination: "recurringItems",
    time,
    weekdays: EVERY_DAY_MASK,
    startDate: getDueDate(getLastDoneDate(item, completions), getInterval(item), today),
    // Every done date precedes the due date.
    isDoneOn: () => false,
  }));
}

function hasRecordOn(log: MonthlyLog<DatedRecord>, date: LocalDate): boolean {
  return listRecordsInRange(log, { startDate: date, endDate: date }).length > 0;
}
