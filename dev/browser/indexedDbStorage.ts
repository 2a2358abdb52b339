import type { KeyValueStorage } from "@ringlet/platform/keyValueStorage";
import { createStore, getMany, keys as listKeys, promisifyRequest } from "idb-keyval";

const withObjectStore = createStore("keyval-store", "keyval");

/**
 * Resolves once the commit is requested, because a page that is reloading cannot wait for its
 * result. IndexedDB runs the transactions in order. A failure is reported as an uncaught error.
 */
function commitChanges(applyChanges: (objectStore: IDBObjectStore) => void): Promise<void> {
  return withObjectStore("readwrite", (objectStore) => {
    applyChanges(objectStore);
    objectStore.transaction.commit();
    promisifyRequest(objectStore.transaction).catch(reportError);
  });
}

export const indexedDbStorage: KeyValueStorage = {
  clear: () => commitChanges((objectStore) => objectStore.clear()),
  getAllKeys: () => listKeys<string>(withObjectStore),
  async multiGet(keys) {
    const values = await getMany<string | undefined>([...keys], withObjectStore);
    return keys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) =>
    commitChanges((objectStore) => {
      for (const [key, value] of entries) objectStore.put(value, key);
    }),
  multiRemove: (keys) =>
    commitChanges((objectStore) => {
      for (const key of keys) objectStore.delete(key);
    }),
};
