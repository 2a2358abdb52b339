import { createSelector } from "@reduxjs/toolkit";
import {
  type DateRange,
  getMonthKey,
  type LocalDate,
  type MonthKey,
} from "@ringlet/domain/dates/localDate";
import { listRecordsInRange } from "@ringlet/domain/records/monthlyLog";
import { listYearMonths } from "@ringlet/domain/year/heatMap";
import {
  listCheckInActivities,
  listCompletionActivities,
  listFocusActivities,
  listGoalActivities,
  listTrackerActivities,
  listWinActivities,
} from "@ringlet/domain/year/listActivities";
import { type MonthSummary, summarizeMonth } from "@ringlet/domain/year/periodSummary";
import { selectItems } from "../items/itemSelectors";
import { selectSettings } from "../settings/settingsSelectors";
import type { RootState } from "../storeTypes";

const getYear = (dateOrMonth: LocalDate | MonthKey) => dateOrMonth.slice(0, 4);

const selectMonth = (_state: RootState, month: MonthKey) => month;

/** Goals are not stored by month, so they are scanned once for the whole year of `month`. */
const selectYearGoalActivities = createSelector(
  [
    selectItems,
    (state: RootState) => state.data.milestones,
    (_state: RootState, month: MonthKey) => getYear(month),
  ],
  (items, milestones, year) =>
    listGoalActivities(items, milestones, { startDate: `${year}-01-01`, endDate: `${year}-12-31` }),
);

/** Memoized on one month of each log, so a new record recomputes only its own month. */
const selectMonthActivities = createSelector(
  [
    selectMonth,
    selectItems,
    selectYearGoalActivities,
    (state: RootState) => state.data.trackers,
    (state: RootState, month: MonthKey) => state.data.completions[month],
    (state: RootState, month: MonthKey) => state.data.focusSessions[month],
    (state: RootState, month: MonthKey) => state.data.wins[month],
    (state: RootState, month: MonthKey) => state.data.trackerSteps[month],
    (state: RootState, month: MonthKey) => state.data.checkIns[month],
  ],
  (month, items, goalActivities, trackers, completions, sessions, wins, steps, checkIns) =>
    listCheckInActivities(checkIns).concat(
      listWinActivities(wins),
      goalActivities.filter(({ date }) => getMonthKey(date) === month),
      listFocusActivities(sessions),
      listTrackerActivities(trackers, steps),
      listCompletionActivities(items, completions),
    ),
);

export const selectMonthSummary = createSelector(
  [selectMonthActivities, selectMonth],
  summarizeMonth,
);

/** The twelve months of the year that contains `date`. Compare results with `shallowEqual`. */
export function selectYearMonthSummaries(state: RootState, date: LocalDate): MonthSummary[] {
  return listYearMonths(getYear(date)).map((month) => selectMonthSummary(state, month));
}

export const selectDayActivities = createSelector(
  [
    (state: RootState, date: LocalDate) => selectMonthActivities(state, getMonthKey(date)),
    (_state: RootState, date: LocalDate) => date,
  ],
  (activities, date) => activities.filter((activity) => activity.date === date),
);

/** The finished fasts that started in `range`. It is 0 until the age gate is confirmed. */
export function selectFastCount(state: RootState, range: DateRange): number {
  if (!selectSettings(state).ageConfirmed18) return 0;
  return listRecordsInRange(state.data.fasts, range).filter(({ endAt }) => endAt !== null).length;
}
