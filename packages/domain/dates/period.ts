import { z } from "zod";
import {
  addDays,
  addMonths,
  type DateRange,
  getMonthKey,
  getWeekdayIndex,
  type LocalDate,
  listDates,
} from "./localDate";

export const periodSchema = z.enum(["week", "month", "quarter"]);
export type Period = z.infer<typeof periodSchema>;

export type CalendarPeriod = Period | "year";

const MONTH_COUNTS = { month: 1, quarter: 3, year: 12 };

/** Returns the ISO week, or the calendar month, quarter or year, that contains `date`. */
export function getPeriodRange(period: CalendarPeriod, date: LocalDate): DateRange {
  const startDate = getPeriodStartDate(period, date);
  return { startDate, endDate: addDays(addPeriods(period, startDate, 1), -1) };
}

export function addPeriods(
  period: CalendarPeriod,
  date: LocalDate,
  periodCount: number,
): LocalDate {
  if (period === "week") return addDays(date, 7 * periodCount);
  return addMonths(date, MONTH_COUNTS[period] * periodCount);
}

function getPeriodStartDate(period: CalendarPeriod, date: LocalDate): LocalDate {
  if (period === "week") return addDays(date, -getWeekdayIndex(date));
  const monthStartDate = `${getMonthKey(date)}-01`;
  return addMonths(monthStartDate, -(new Date(date).getUTCMonth() % MONTH_COUNTS[period]));
}

const periodDatesCache = new Map<string, readonly LocalDate[]>();

/** Cached, because every habit with the same period requests the same list after each change. */
export function listPeriodDates(period: CalendarPeriod, date: LocalDate): readonly LocalDate[] {
  const cacheKey = `${period}/${date}`;
  const dates = periodDatesCache.get(cacheKey) ?? listDates(getPeriodRange(period, date));
  periodDatesCache.set(cacheKey, dates);
  return dates;
}
