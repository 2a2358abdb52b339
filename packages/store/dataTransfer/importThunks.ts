import { flushUserData } from "../persistence/persistenceThunks";
import type { AppThunk } from "../storeTypes";
import { userDataReplaced } from "../userData";
import { mergeImportedData } from "./mergeImportedData";
import type { ImportFile } from "./openImportFile";

/** Replaces all data. The state changes only after the storage has confirmed the write. */
export function replaceUserData(file: ImportFile): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    const data = mergeImportedData(file, getState().data);
    try {
      await database.writeData(data);
      dispatch(userDataReplaced(data));
    } finally {
      // Makes the storage agree with the state: a rejected pointer write may have taken effect,
      // and a write of the previous data may have been queued behind a successful one.
      await dispatch(flushUserData());
    }
  };
}
