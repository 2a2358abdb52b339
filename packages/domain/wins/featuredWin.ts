import { DAY_MS, getMonthKey, type LocalDate } from "../dates/localDate";
import { listMonthsNewestFirst, type MonthlyLog } from "../records/monthlyLog";
import type { Win } from "./winSchema";

/** Returns a win from a month before `today`, or null. The choice changes with `today`. */
export function getFeaturedWin(log: MonthlyLog<Win>, today: LocalDate): Win | null {
  const dayIndex = Date.parse(today) / DAY_MS;
  const months = listMonthsNewestFirst(log).filter((month) => month < getMonthKey(today));
  const month = months[dayIndex % months.length];
  if (month === undefined) return null;

  const wins = Object.values(log[month] ?? {});
  const cycleIndex = Math.floor(dayIndex / months.length);
  return wins[cycleIndex % wins.length] ?? null;
}
