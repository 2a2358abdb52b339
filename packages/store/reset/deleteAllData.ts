import type { Services } from "@ringlet/platform/services";
import { flushUserData } from "../persistence/persistenceThunks";
import type { AppThunk } from "../storeTypes";
import { EMPTY_USER_DATA, userDataReplaced } from "../userData";
import { deleteSecrets } from "./deleteSecrets";

/**
 * After `storageFailed` the records are still stored. After `cleanupFailed` they are deleted, but a
 * secret, a sign-in or a temporary file remains. Both leave the app lock on.
 */
export type DeletionResult = "deleted" | "storageFailed" | "cleanupFailed";

/** The reminder and widget listeners clear their own data in response to `userDataReplaced`. */
export function deleteAllData(): AppThunk<Promise<DeletionResult>> {
  return async (dispatch, _getState, context) => {
    try {
      await context.database.writeData(EMPTY_USER_DATA);
    } catch {
      // A rejected write may still have taken effect, so the current state is stored again.
      await dispatch(flushUserData());
      return "storageFailed";
    }
    dispatch(userDataReplaced(EMPTY_USER_DATA));
    // A flush that was requested during the write above stores the old state. This one follows it.
    if (!(await dispatch(flushUserData()))) return "storageFailed";
    return deleteDataOutsideStorage(context);
  };
}

/** Deletes all data when the stored data cannot be loaded, so that no store exists. */
export async function deleteAllDataWithoutStore(services: Services): Promise<DeletionResult> {
  try {
    await services.storage.clear();
  } catch {
    return "storageFailed";
  }
  return deleteDataOutsideStorage(services);
}

async function deleteDataOutsideStorage(services: Services): Promise<DeletionResult> {
  try {
    await services.fileTransfer.deleteTemporaryFiles();
    await services.backupAuthorization.signOut();
    await deleteSecrets(services.secretStorage);
    return "deleted";
  } catch {
    return "cleanupFailed";
  }
}
