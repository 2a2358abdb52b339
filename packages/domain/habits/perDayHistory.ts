import { addDays, type LocalDate } from "../dates/localDate";
import type { Habit } from "./habitSchema";

/** Returns the `perDay` that applied on `date`. */
export function getPerDayOn(habit: Habit, date: LocalDate): number {
  return habit.perDayHistory.find(({ endDate }) => date <= endDate)?.perDay ?? habit.perDay;
}

type PerDayChange = { nextPerDay: number; today: LocalDate; todayCount: number };

/**
 * Returns the `perDayHistory` of `habit` after a change to `nextPerDay`. Past dates keep their value.
 * So does `today`, if `todayCount` completes it and is below `nextPerDay`.
 */
export function getNextPerDayHistory(
  habit: Habit,
  { nextPerDay, today, todayCount }: PerDayChange,
): Habit["perDayHistory"] {
  if (nextPerDay === habit.perDay) return habit.perDayHistory;
  const perDay = getPerDayOn(habit, today);
  const endDate = perDay <= todayCount && todayCount < nextPerDay ? today : addDays(today, -1);
  const pastEntries = habit.perDayHistory.filter((entry) => entry.endDate < today);
  // After an earlier change on `today`, `perDay` applied to no past date.
  if (pastEntries.at(-1)?.endDate === endDate) return pastEntries;
  return [...pastEntries, { endDate, perDay }];
}
