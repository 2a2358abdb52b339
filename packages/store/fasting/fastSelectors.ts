import { createSelector } from "@reduxjs/toolkit";
import { findOpenFast } from "@ringlet/domain/fasting/fastLog";
import { isEndedFast } from "@ringlet/domain/fasting/fastSchema";
import { findRecord } from "@ringlet/domain/records/monthlyLog";
import { createRecentMonthsSelector } from "../records/createRecentMonthsSelector";
import { selectSettings } from "../settings/settingsSelectors";
import type { RootState } from "../storeTypes";

export const selectIsAgeConfirmed = (state: RootState) => selectSettings(state).ageConfirmed18;

export const selectFastLog = (state: RootState) => state.data.fasts;

export const selectFast = (state: RootState, fastId: string | undefined) =>
  fastId === undefined ? null : findRecord(selectFastLog(state), fastId);

export const selectOpenFast = createSelector([selectFastLog], findOpenFast);

export const selectFastMonths = createRecentMonthsSelector(selectFastLog, (fasts) =>
  Object.values(fasts)
    .filter(isEndedFast)
    .sort((left, right) => Date.parse(right.startAt) - Date.parse(left.startAt)),
);
