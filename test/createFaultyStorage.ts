import { createMemoryStorage } from "@ringlet/dev/fakes/createMemoryStorage";
import { openDatabase } from "@ringlet/store/persistence/database";
import { buildUserData, type UserDataOverrides } from "./builders";

/** Returns in-memory storage that holds `data`. A test injects failures by setting its `faults`. */
export async function createFaultyStorage(data?: UserDataOverrides) {
  const storage = createMemoryStorage();
  const database = await openDatabase(storage);
  await database.writeData(buildUserData(data));

  const faults = {
    isReadRejected: false,
    readDelayMs: 0,
    /** The number of key writes and removals that succeed before every later one rejects. */
    mutationLimit: Number.POSITIVE_INFINITY,
  };
  /** Every key that was written or removed, in order. */
  const mutatedKeys: string[] = [];

  function recordMutation(key: string) {
    if (mutatedKeys.length >= faults.mutationLimit) {
      throw new Error(`mutationLimit ${faults.mutationLimit} was reached at key "${key}"`);
    }
    mutatedKeys.push(key);
  }

  return {
    ...storage,
    faults,
    mutatedKeys,
    async clear() {
      recordMutation("*");
      storage.values.clear();
    },
    async multiGet(keys: readonly string[]) {
      if (faults.isReadRejected) throw new Error("isReadRejected is set");
      if (faults.readDelayMs > 0) {
        await new Promise((resolve) => setTimeout(resolve, faults.readDelayMs));
      }
      return storage.multiGet(keys);
    },
    async multiSet(entries: [string, string][]) {
      for (const [key, value] of entries) {
        recordMutation(key);
        storage.values.set(key, value);
      }
    },
    async multiRemove(keys: readonly string[]) {
      for (const key of keys) {
        recordMutation(key);
        storage.values.delete(key);
      }
    },
  };
}
