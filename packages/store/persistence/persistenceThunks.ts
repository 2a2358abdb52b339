import type { AppThunk } from "../storeTypes";
import { writeFailed, writeSucceeded } from "./persistenceSlice";

/** Writes every unsaved change now. Resolves to whether the storage confirmed the write. */
export function flushUserData(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { database }) => {
    try {
      await database.writeData(getState().data);
    } catch {
      dispatch(writeFailed());
      return false;
    }
    dispatch(writeSucceeded());
    return true;
  };
}
