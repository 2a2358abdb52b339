import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { findOpenFast } from "@ringlet/domain/fasting/fastLog";
import { type Fast, isEndedFast } from "@ringlet/domain/fasting/fastSchema";
import { findRecord, listMonthsNewestFirst } from "@ringlet/domain/records/monthlyLog";
import type { RecordMap } from "@ringlet/domain/records/recordMap";
import { selectSettings } from "../settings/settingsSelectors";
import type { RootState } from "../storeTypes";

export const selectIsAgeConfirmed = (state: RootState) => selectSettings(state).ageConfirmed18;

export const selectFastLog = (state: RootState) => state.data.fasts;

export const selectFast = (state: RootState, fastId: string | undefined) =>
  fastId === undefined ? null : findRecord(selectFastLog(state), fastId);

export const selectOpenFast = createSelector([selectFastLog], findOpenFast);

/** Memoized per month, so that a change sorts only its own month. */
const listEndedFasts = weakMapMemoize((monthFasts: RecordMap<Fast>) =>
  Object.values(monthFasts)
    .filter(isEndedFast)
    .sort((left, right) => Date.parse(right.startAt) - Date.parse(left.startAt)),
);

/** The ended fasts by month, newest first. */
export const selectFastHistory = createSelector([selectFastLog], (log) =>
  listMonthsNewestFirst(log)
    .map((month) => ({ month, fasts: listEndedFasts(log[month] ?? {}) }))
    .filter(({ fasts }) => fasts.length > 0),
);
