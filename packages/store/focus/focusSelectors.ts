import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { addDays, listDates } from "@ringlet/domain/dates/localDate";
import type { FocusSession } from "@ringlet/domain/focus/focusSessionSchema";
import { sumFocusMinutes } from "@ringlet/domain/focus/focusTotals";
import { findRecord, listRecordsInRange } from "@ringlet/domain/records/monthlyLog";
import type { RecordMap } from "@ringlet/domain/records/recordMap";
import { createRecentMonthsSelector } from "../records/createRecentMonthsSelector";
import type { RootState } from "../storeTypes";
import { selectToday } from "../today/todaySlice";

const RECENT_DAY_COUNT = 7;

const selectSessionLog = (state: RootState) => state.data.focusSessions;

export const selectSession = (state: RootState, sessionId: string) =>
  findRecord(selectSessionLog(state), sessionId);

/** Memoized per month, because a session can stay paused for any length of time. */
const findActiveSession = weakMapMemoize((sessions: RecordMap<FocusSession>) =>
  Object.values(sessions).find(({ state }) => state !== "done"),
);

/** The running or paused session, or null. */
export const selectActiveSession = createSelector(
  [selectSessionLog],
  (log) => Object.values(log).flatMap((sessions) => findActiveSession(sessions) ?? [])[0] ?? null,
);

function listFinishedNewestFirst(sessions: FocusSession[]): FocusSession[] {
  return sessions
    .filter(({ state }) => state === "done")
    .sort((left, right) => Date.parse(right.startAt) - Date.parse(left.startAt));
}

export const selectSessionMonths = createRecentMonthsSelector(selectSessionLog, (sessions) =>
  listFinishedNewestFirst(Object.values(sessions)),
);

const selectRecentRange = createSelector([selectToday], (today) => ({
  startDate: addDays(today, 1 - RECENT_DAY_COUNT),
  endDate: today,
}));

const selectRecentSessions = createSelector([selectSessionLog, selectRecentRange], (log, range) =>
  listFinishedNewestFirst(listRecordsInRange(log, range)),
);

/** The latest finished session of the last `RECENT_DAY_COUNT` days, or null. */
export const selectLatestSession = (state: RootState) => selectRecentSessions(state)[0] ?? null;

/** The focus time of each of the last `RECENT_DAY_COUNT` days, with today last. */
export const selectRecentFocusDays = createSelector(
  [selectRecentSessions, selectRecentRange],
  (sessions, range) =>
    listDates(range).map((date) => ({
      date,
      minutes: sumFocusMinutes(sessions.filter((session) => session.date === date)),
    })),
);

export const selectRecentFocusMinutes = (state: RootState) =>
  selectRecentFocusDays(state).reduce((sum, { minutes }) => sum + minutes, 0);

export const selectTodayFocusMinutes = (state: RootState) =>
  selectRecentFocusDays(state).at(-1)?.minutes ?? 0;
