import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import type { FocusSession } from "@ringlet/domain/focus/focusSessionSchema";
import type { RecordMap } from "@ringlet/domain/records/recordMap";
import type { RootState } from "../storeTypes";

const selectSessionLog = (state: RootState) => state.data.focusSessions;

/** Memoized per month, because a session can stay paused for any length of time. */
const findActiveSession = weakMapMemoize((sessions: RecordMap<FocusSession>) =>
  Object.values(sessions).find(({ state }) => state !== "done"),
);

/** The running or paused session, or null. */
export const selectActiveSession = createSelector(
  [selectSessionLog],
  (log) => Object.values(log).flatMap((sessions) => findActiveSession(sessions) ?? [])[0] ?? null,
);
