import { addDays, type DateRange } from "../dates/localDate";
import { listMonthsNewestFirst, listRecordsInRange, type MonthlyLog } from "../records/monthlyLog";
import type { Fast } from "./fastSchema";
import { type FastInterval, MAX_FAST_DAY_COUNT, MAX_FAST_DURATION_MS } from "./fastValidation";

export type FastLog = MonthlyLog<Fast>;

/** A stored `date` can differ by this much from the date of `startAt` in the current time zone. */
const TIME_ZONE_MARGIN_DAYS = 2;

/** No fast starts after the open one, so it is in the newest month or, after travel, the one before. */
export function findOpenFast(log: FastLog): Fast | undefined {
  return listMonthsNewestFirst(log)
    .slice(0, 2)
    .flatMap((month) => Object.values(log[month] ?? {}))
    .find(({ endAt }) => endAt === null);
}

/** Whether the fast is open, and too old to end at `now`. */
export function isFastExpired({ startAt, endAt }: FastInterval, now: number): boolean {
  return endAt === null && now - Date.parse(startAt) > MAX_FAST_DURATION_MS;
}

/** Returns the open fast and the ended fasts that start near enough to overlap the range. */
export function listNearbyFasts(log: FastLog, { startDate, endDate }: DateRange): Fast[] {
  const openFast = findOpenFast(log);
  const endedFasts = listRecordsInRange(log, {
    startDate: addDays(startDate, -MAX_FAST_DAY_COUNT - TIME_ZONE_MARGIN_DAYS),
    endDate: addDays(endDate, TIME_ZONE_MARGIN_DAYS),
  }).filter(({ endAt }) => endAt !== null);
  return openFast ? [...endedFasts, openFast] : endedFasts;
}
