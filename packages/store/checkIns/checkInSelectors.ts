import { createSelector } from "@reduxjs/toolkit";
import { type DateRange, getMonthKey, type LocalDate } from "@ringlet/domain/dates/localDate";
import { listRecordsInRange } from "@ringlet/domain/records/monthlyLog";
import { compareStrings } from "@ringlet/domain/records/ordering";
import type { RootState } from "../storeTypes";

const selectCheckIns = (state: RootState) => state.data.checkIns;

export function selectCheckInOnDate(state: RootState, date: LocalDate) {
  const monthCheckIns = selectCheckIns(state)[getMonthKey(date)] ?? {};
  return Object.values(monthCheckIns).find((checkIn) => checkIn.date === date);
}

/** Newest first. */
export const selectCheckInsInRange = createSelector(
  [
    selectCheckIns,
    (_state: RootState, range: DateRange) => range.startDate,
    (_state: RootState, range: DateRange) => range.endDate,
  ],
  (checkIns, startDate, endDate) =>
    listRecordsInRange(checkIns, { startDate, endDate }).sort((left, right) =>
      compareStrings(right.date, left.date),
    ),
);
