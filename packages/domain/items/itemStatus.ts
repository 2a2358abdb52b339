import { type CompletionLog, getCompletionCount } from "../completions/completionLog";
import type { LocalDate } from "../dates/localDate";
import { getExpectedProgress, getPeriodProgress, isScheduledOn } from "../habits/habitProgress";
import type { Habit } from "../habits/habitSchema";
import { getDueDate } from "./dueDate";
import { getInterval, getLastDoneDate } from "./intervalSchedule";
import { type CompletableItem, type IntervalItem, isItemActive } from "./itemSchema";

/**
 * - `due`: needs a count on this date.
 * - `onTrack`: a due habit that is ahead of its pace and has no count on this date.
 * - `done`: has a count on this date and needs no more.
 * - `notDue`: has no count on this date and needs none.
 */
export type DayState = "due" | "onTrack" | "done" | "notDue";

// Statuses are flat, so that a shallow comparison detects every change.
type BaseStatus = {
  date: LocalDate;
  state: DayState;
  count: number;
  /** Whether the item is ahead of its pace without this date's count. */
  isOptional: boolean;
};

export type HabitStatus = BaseStatus & { type: "habit"; item: Habit; periodProgress: number };

export type IntervalStatus = BaseStatus & {
  type: "interval";
  item: IntervalItem;
  lastDoneDate: LocalDate | null;
  dueDate: LocalDate;
};

export type ItemStatus = HabitStatus | IntervalStatus;

export function getItemStatus(
  item: CompletableItem,
  completions: CompletionLog,
  date: LocalDate,
): ItemStatus {
  return item.kind === "habit"
    ? getHabitStatus(item, completions, date)
    : getIntervalStatus(item, completions, date);
}

export function isPending({ state }: ItemStatus): boolean {
  return state === "due" || state === "onTrack";
}

function getHabitStatus(habit: Habit, completions: CompletionLog, date: LocalDate): HabitStatus {
  const count = getCompletionCount(completions, habit.id, date);
  const periodProgress = getPeriodProgress(habit, completions, date);
  const isDue =
    isItemActive(habit) &&
    isScheduledOn(habit, date) &&
    periodProgress < habit.target &&
    count < habit.perDay;
  const isOptional = periodProgress - count >= getExpectedProgress(habit, date);
  const state = isDue && isOptional && count === 0 ? "onTrack" : getDayState(isDue, count);
  return { type: "habit", item: habit, date, state, count, isOptional, periodProgress };
}

function getIntervalStatus(
  item: IntervalItem,
  completions: CompletionLog,
  date: LocalDate,
): IntervalStatus {
  const count = getCompletionCount(completions, item.id, date);
  const lastDoneDate = getLastDoneDate(item, completions);
  const dueDate = getDueDate(lastDoneDate, getInterval(item), date);
  const state = getDayState(isItemActive(item) && dueDate <= date, count);
  return { type: "interval", item, date, state, count, isOptional: false, lastDoneDate, dueDate };
}

function getDayState(isDue: boolean, count: number): DayState {
  if (isDue) return "due";
  return count > 0 ? "done" : "notDue";
}
