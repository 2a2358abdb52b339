import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";

// Calendar arithmetic runs in UTC, where every day has 24 hours. Only the functions that take or
// return a timestamp depend on the device's time zone.
dayjs.extend(utc);

/** A calendar date without a time zone: `YYYY-MM-DD`. */
export type LocalDate = string;

/** A wall-clock time without a time zone: `HH:mm`. */
export type LocalTime = string;

/** A calendar month: `YYYY-MM`. */
export type MonthKey = string;

/** Both ends are inclusive. */
export type DateRange = { startDate: LocalDate; endDate: LocalDate };

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const DATE_FORMAT = "YYYY-MM-DD";

/** `instant` is a timestamp in milliseconds or an ISO 8601 datetime. */
export function toLocalDate(instant: number | string): LocalDate {
  return dayjs(instant).format(DATE_FORMAT);
}

export function toLocalTime(instant: number | string): LocalTime {
  return dayjs(instant).format("HH:mm");
}

/** A `time` skipped by a clock change resolves to the same offset after the change. */
export function toTimestamp(date: LocalDate, time: LocalTime): number {
  return dayjs(`${date}T${time}`).valueOf();
}

export function toDateTime(timestamp: number): string {
  return new Date(timestamp).toISOString();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  // A date-only string parses as UTC midnight, so the UTC date of the sum is the result.
  return toDateTime(Date.parse(date) + dayCount * DAY_MS).slice(0, DATE_FORMAT.length);
}

/** Clamps to the last day of the resulting month. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return dayjs.utc(date).add(monthCount, "month").format(DATE_FORMAT);
}

/** Negative when `endDate` is before `startDate`. */
export function getDayDifference(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Monday is 0 and Sunday is 6. */
export function getWeekdayIndex(date: LocalDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

export function getMonthKey(date: LocalDate): MonthKey {
  return date.slice(0, 7);
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const length = getDayDifference(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addDays(startDate, index));
}
