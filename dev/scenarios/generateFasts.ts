import { MINUTE_MS, toDateTime, toTimestamp } from "@ringlet/domain/dates/localDate";
import { createMonthlyLog } from "@ringlet/domain/records/monthlyLog";
import type { UserData } from "@ringlet/store/userData";
import type { ScenarioContext } from "./scenarioContext";

/** The latest dates always have a fast, so that the current week's chart is filled. */
const RECENT_DATE_COUNT = 3;

/** Overnight fasts that have all ended by yesterday. */
export function generateFasts(
  { pastDates, createId, pickBoolean, pickInteger }: ScenarioContext,
  { settings }: UserData,
): Partial<UserData> {
  const startDates = pastDates.slice(0, -1);
  const fasts = startDates
    .filter((_date, index) => index >= startDates.length - RECENT_DATE_COUNT || pickBoolean(40))
    .map((date) => {
      const start = toTimestamp(date, "19:00") + pickInteger(0, 150) * MINUTE_MS;
      const end = start + pickInteger(10 * 60, 14 * 60) * MINUTE_MS;
      return { id: createId(), date, startAt: toDateTime(start), endAt: toDateTime(end) };
    });
  return { fasts: createMonthlyLog(fasts), settings: { ...settings, ageConfirmed18: true } };
}
