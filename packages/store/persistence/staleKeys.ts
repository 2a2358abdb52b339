import type { KeyValueStorage } from "@ringlet/platform/keyValueStorage";
import {
  getManifestKey,
  KEY_PREFIX,
  listPartKeys,
  POINTER_KEY,
  type Snapshot,
} from "./storageLayout";

/** Removes the manifest of `previous`, and its rows that `current` has replaced or deleted. */
export function removeSupersededKeys(
  storage: KeyValueStorage,
  previous: Snapshot,
  current: Snapshot,
): Promise<void> {
  const staleKeys = [getManifestKey(previous.revision)];
  previous.rows.forEach((row, rowName) => {
    if (current.rows.get(rowName) === row) return;
    const location = previous.locations[rowName];
    if (location) staleKeys.push(...listPartKeys(rowName, location));
  });
  return storage.multiRemove(staleKeys);
}

/** Lists every stored key, so its duration grows with the history. */
export async function removeUnreferencedKeys(
  storage: KeyValueStorage,
  { revision, locations }: Omit<Snapshot, "rows">,
): Promise<void> {
  const rowKeys = Object.entries(locations).flatMap(([rowName, location]) =>
    listPartKeys(rowName, location),
  );
  const referencedKeys = new Set([POINTER_KEY, getManifestKey(revision), ...rowKeys]);
  const storedKeys = await storage.getAllKeys();
  const staleKeys = storedKeys.filter(
    (key) => !referencedKeys.has(key) && key.startsWith(KEY_PREFIX),
  );
  if (staleKeys.length > 0) await storage.multiRemove(staleKeys);
}
