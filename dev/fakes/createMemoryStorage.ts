import type { KeyValueStorage } from "@ringlet/platform/keyValueStorage";

export type MemoryStorage = KeyValueStorage & { values: Map<string, string> };

export function createMemoryStorage(values = new Map<string, string>()): MemoryStorage {
  return {
    values,
    clear: async () => values.clear(),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async multiSet(entries) {
      for (const [key, value] of entries) values.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) values.delete(key);
    },
  };
}
