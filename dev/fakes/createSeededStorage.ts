import { openDatabase } from "@ringlet/store/persistence/database";
import type { UserData } from "@ringlet/store/userData";
import { createMemoryStorage, type MemoryStorage } from "./createMemoryStorage";

/** Returns in-memory storage that holds `data`. Each call waits until `data` has been written. */
export function createSeededStorage(data: UserData | Promise<UserData>): MemoryStorage {
  const storage = createMemoryStorage();
  const seeding = openDatabase(storage).then(async (database) => database.writeData(await data));

  return {
    values: storage.values,
    clear: () => seeding.then(() => storage.clear()),
    getAllKeys: () => seeding.then(() => storage.getAllKeys()),
    multiGet: (keys) => seeding.then(() => storage.multiGet(keys)),
    multiSet: (entries) => seeding.then(() => storage.multiSet(entries)),
    multiRemove: (keys) => seeding.then(() => storage.multiRemove(keys)),
  };
}
