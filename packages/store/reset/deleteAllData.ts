import type { Services } from "@ringlet/platform/services";
import { commitUserData } from "../persistence/commitUserData";
import type { AppThunk } from "../storeTypes";
import { EMPTY_USER_DATA } from "../userData";
import { deleteSecrets } from "./deleteSecrets";

/**
 * After `storageFailed` records remain in storage, even if the state is empty. After `cleanupFailed`
 * they are deleted, but a secret, a sign-in or a temporary file remains. Both leave the app lock on.
 */
export type DeletionResult = "deleted" | "storageFailed" | "cleanupFailed";

/** The reminder and widget listeners clear their own data in response to `userDataReplaced`. */
export function deleteAllData(): AppThunk<Promise<DeletionResult>> {
  return async (dispatch, _getState, context) => {
    try {
      const isStored = await dispatch(commitUserData(EMPTY_USER_DATA));
      if (!isStored) return "storageFailed";
      await context.database.removeStaleKeys();
    } catch {
      return "storageFailed";
    }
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
