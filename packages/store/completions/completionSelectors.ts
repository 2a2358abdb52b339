import { createSelector } from "@reduxjs/toolkit";
import { countDoneDates } from "@ringlet/domain/completions/completionLog";
import type { RootState } from "../storeTypes";

export const selectCompletions = (state: RootState) => state.data.completions;

/** The number of dates on which the item has a count, over its whole history. */
export const selectDoneDateCount = createSelector(
  [selectCompletions, (_state: RootState, itemId: string) => itemId],
  countDoneDates,
);
