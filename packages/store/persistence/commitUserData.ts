import type { AppThunk } from "../storeTypes";
import { type UserData, userDataReplaced } from "../userData";
import { flushUserData } from "./persistenceThunks";

/**
 * Replaces all data, in the state only after the storage has confirmed the write. Rejects, with
 * both unchanged, when that write fails. Otherwise resolves to the result of a final flush.
 */
export function commitUserData(data: UserData): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { database }) => {
    try {
      await database.writeData(data);
    } catch (error) {
      // A rejected write may still have taken effect, so the current state is stored again.
      await dispatch(flushUserData());
      throw error;
    }
    dispatch(userDataReplaced(data));
    // A flush that was requested during the write stores the previous state. This one follows it.
    return dispatch(flushUserData());
  };
}
