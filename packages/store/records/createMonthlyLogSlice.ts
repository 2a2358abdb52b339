import { createAction, type Reducer } from "@reduxjs/toolkit";
import {
  type DatedRecord,
  type MonthlyLog,
  removeRecord,
  upsertRecord,
} from "@ringlet/domain/records/monthlyLog";

/** Creates the actions and reducer of a slice that holds a growing log, partitioned by month. */
export function createMonthlyLogSlice<T extends DatedRecord>(name: string) {
  const saved = createAction<T[]>(`${name}/saved`);
  const deleted = createAction<string[]>(`${name}/deleted`);

  const reducer: Reducer<MonthlyLog<T>> = (log = {}, action) => {
    if (saved.match(action)) return action.payload.reduce(upsertRecord, log);
    if (deleted.match(action)) return action.payload.reduce(removeRecord, log);
    return log;
  };

  return { reducer, actions: { saved, deleted } };
}
