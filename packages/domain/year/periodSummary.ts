import type { LocalDate, MonthKey } from "../dates/localDate";
import type { Activity, ActivityCategory } from "./activity";

const EMPTY_TOTALS: Record<ActivityCategory, number> = {
  habits: 0,
  rooms: 0,
  focus: 0,
  wins: 0,
  goals: 0,
  milestones: 0,
  trackers: 0,
  recurringItems: 0,
  checkIns: 0,
};

/** In display order. */
export const ACTIVITY_CATEGORIES = Object.keys(EMPTY_TOTALS) as ActivityCategory[];

export type PeriodSummary = {
  /** The number of dates that have an activity. */
  activeDayCount: number;
  totals: Record<ActivityCategory, number>;
};

export type MonthSummary = PeriodSummary & {
  month: MonthKey;
  /** The number of activities on each date that has any. */
  countsByDate: Record<LocalDate, number>;
};

export function summarizeMonth(activities: readonly Activity[], month: MonthKey): MonthSummary {
  const totals = { ...EMPTY_TOTALS };
  const countsByDate: Record<LocalDate, number> = {};
  for (const { category, date, amount } of activities) {
    totals[category] += amount;
    countsByDate[date] = (countsByDate[date] ?? 0) + 1;
  }
  return { month, countsByDate, totals, activeDayCount: Object.keys(countsByDate).length };
}

/** `summaries` must cover periods that do not overlap. */
export function sumSummaries(summaries: readonly PeriodSummary[]): PeriodSummary {
  const sum = { activeDayCount: 0, totals: { ...EMPTY_TOTALS } };
  for (const { activeDayCount, totals } of summaries) {
    sum.activeDayCount += activeDayCount;
    for (const category of ACTIVITY_CATEGORIES) sum.totals[category] += totals[category];
  }
  return sum;
}
