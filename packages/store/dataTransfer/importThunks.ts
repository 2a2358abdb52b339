import { commitUserData } from "../persistence/commitUserData";
import type { AppThunk } from "../storeTypes";
import { mergeImportedData } from "./mergeImportedData";
import type { ImportFile } from "./openImportFile";

/** Replaces all portable data with that of `file`. Rejects, changing nothing, if the write fails. */
export function replaceUserData(file: ImportFile): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(commitUserData(mergeImportedData(file, getState().data)));
  };
}
