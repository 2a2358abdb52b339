import { createAction, type Reducer } from "@reduxjs/toolkit";
import { createRecordMap, type RecordMap } from "@ringlet/domain/records/recordMap";

/** Creates the actions and reducer of a slice that holds records by id. */
export function createRecordMapSlice<T extends { id: string }>(name: string) {
  const saved = createAction<T[]>(`${name}/saved`);
  const deleted = createAction<string[]>(`${name}/deleted`);

  const reducer: Reducer<RecordMap<T>> = (records = {}, action) => {
    if (saved.match(action)) return { ...records, ...createRecordMap(action.payload) };
    if (deleted.match(action)) {
      return createRecordMap(
        Object.values(records).filter(({ id }) => !action.payload.includes(id)),
      );
    }
    return records;
  };

  return { reducer, actions: { saved, deleted } };
}
