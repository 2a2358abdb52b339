import { createSelector } from "@reduxjs/toolkit";
import { getMonthKey } from "@ringlet/domain/dates/localDate";
import { findRecord } from "@ringlet/domain/records/monthlyLog";
import { compareStrings } from "@ringlet/domain/records/ordering";
import type { RecordMap } from "@ringlet/domain/records/recordMap";
import { getFeaturedWin } from "@ringlet/domain/wins/featuredWin";
import type { Win } from "@ringlet/domain/wins/winSchema";
import { createRecentMonthsSelector } from "../records/createRecentMonthsSelector";
import type { RootState } from "../storeTypes";
import { selectToday } from "../today/todaySlice";

const selectWinLog = (state: RootState) => state.data.wins;

export const selectWin = (state: RootState, winId: string) =>
  findRecord(selectWinLog(state), winId);

export const selectHasWins = (state: RootState) => Object.keys(selectWinLog(state)).length > 0;

export const selectFeaturedWin = createSelector([selectWinLog, selectToday], getFeaturedWin);

/** A win has no time of day, so within one date the last created is first. */
function listWinsNewestFirst(wins: RecordMap<Win> = {}): Win[] {
  return Object.values(wins)
    .reverse()
    .sort((left, right) => compareStrings(right.date, left.date));
}

export const selectWinMonths = createRecentMonthsSelector(selectWinLog, listWinsNewestFirst);

export const selectCurrentMonthWins = createSelector(
  [(state: RootState) => selectWinLog(state)[getMonthKey(selectToday(state))]],
  listWinsNewestFirst,
);

export const selectTodayWinIds = createSelector(
  [selectCurrentMonthWins, selectToday],
  (wins, today) => wins.filter(({ date }) => date === today).map(({ id }) => id),
);
