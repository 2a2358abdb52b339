import type { Reducer } from "@reduxjs/toolkit";
import { persistReducer } from "redux-persist";
import { type UserData, userDataReducer } from "../userData";

/**
 * Returns the user data reducer wrapped in redux-persist, which batches changes and then calls
 * `writeChanges`. The store is created with its data already loaded, so there is nothing to read.
 */
export function createPersistedReducer(writeChanges: () => Promise<unknown>): Reducer<UserData> {
  const storage = { getItem: async () => null, setItem: writeChanges, removeItem: async () => {} };
  const reducer = persistReducer(
    { key: "data", storage, serialize: false, timeout: 0 },
    userDataReducer,
  );
  // redux-persist adds its `_persist` field itself, but its types require it in the preloaded state.
  return reducer as unknown as Reducer<UserData>;
}
