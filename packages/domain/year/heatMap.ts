import { getWeekdayIndex, type MonthKey } from "../dates/localDate";
import type { MonthSummary } from "./periodSummary";

export const HEAT_LEVELS = [0, 1, 2, 3, 4] as const;
export type HeatLevel = (typeof HEAT_LEVELS)[number];

/** The lowest activity count of each level. It is fixed, so no date affects the level of another. */
export const MIN_COUNTS_BY_LEVEL = [0, 1, 3, 6, 10] as const;

export type HeatMapCell = { weekIndex: number; weekdayIndex: number; level: HeatLevel };

export function getHeatLevel(activityCount: number): HeatLevel {
  return HEAT_LEVELS.findLast((level) => activityCount >= MIN_COUNTS_BY_LEVEL[level]) ?? 0;
}

/** `year` is `YYYY`. */
export function listYearMonths(year: string): MonthKey[] {
  return Array.from({ length: 12 }, (_, monthIndex) => `${year}-${padNumber(monthIndex + 1)}`);
}

/** One cell per date of the month, in order. Weeks start on Monday. */
export function listHeatMapCells({ month, countsByDate }: MonthSummary): HeatMapCell[] {
  const leadingCellCount = getWeekdayIndex(`${month}-01`);
  return Array.from({ length: getDayCount(month) }, (_, dayIndex) => ({
    weekIndex: Math.floor((leadingCellCount + dayIndex) / 7),
    weekdayIndex: (leadingCellCount + dayIndex) % 7,
    level: getHeatLevel(countsByDate[`${month}-${padNumber(dayIndex + 1)}`] ?? 0),
  }));
}

function getDayCount(month: MonthKey): number {
  const date = new Date(`${month}-01`);
  // Day 0 of the next month is the last day of this one.
  date.setUTCMonth(date.getUTCMonth() + 1, 0);
  return date.getUTCDate();
}

function padNumber(value: number): string {
  return String(value).padStart(2, "0");
}
