import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import type { MonthKey } from "@ringlet/domain/dates/localDate";
import { listMonthsNewestFirst, type MonthlyLog } from "@ringlet/domain/records/monthlyLog";
import type { RecordMap } from "@ringlet/domain/records/recordMap";
import type { RootState } from "../storeTypes";

/** Selects the records of the latest `monthCount` months that have any, newest month first. */
export type RecentMonthsSelector<T> = (
  state: RootState,
  monthCount: number,
) => { month: MonthKey; records: T[] }[];

/** `listRecords` filters and sorts one month. It runs again only when that month has changed. */
export function createRecentMonthsSelector<T, Row>(
  selectLog: (state: RootState) => MonthlyLog<T>,
  listRecords: (records: RecordMap<T>) => Row[],
): RecentMonthsSelector<Row> {
  const listMemoizedRecords = weakMapMemoize(listRecords);
  return createSelector(
    [selectLog, (_state: RootState, monthCount: number) => monthCount],
    (log, monthCount) =>
      listMonthsNewestFirst(log)
        .slice(0, monthCount)
        .map((month) => ({ month, records: listMemoizedRecords(log[month] ?? {}) }))
        .filter(({ records }) => records.length > 0),
  );
}
