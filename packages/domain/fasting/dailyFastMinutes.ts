import { addDays, type DateRange, listDates, MINUTE_MS, toTimestamp } from "../dates/localDate";
import { type FastLog, isFastExpired, listNearbyFasts } from "./fastLog";

const MIDNIGHT = "00:00";

/**
 * Splits fasts at local midnight. An open fast counts until `now`, unless it has expired, since
 * its end is then unknown.
 */
export function listDailyFastMinutes(log: FastLog, range: DateRange, now: number) {
  const intervals = listNearbyFasts(log, range)
    .filter((fast) => !isFastExpired(fast, now))
    .map(({ startAt, endAt }) => ({
      start: Date.parse(startAt),
      end: endAt === null ? now : Date.parse(endAt),
    }));

  return listDates(range).map((date) => {
    const dayStart = toTimestamp(date, MIDNIGHT);
    const dayEnd = toTimestamp(addDays(date, 1), MIDNIGHT);
    let durationMs = 0;
    for (const { start, end } of intervals) {
      durationMs += Math.max(0, Math.min(end, dayEnd) - Math.max(start, dayStart));
    }
    return { date, minutes: durationMs / MINUTE_MS };
  });
}
