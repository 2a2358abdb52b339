import type { KeyValueStorage } from "@ringlet/platform/keyValueStorage";
import { clear, delMany, getMany, keys as listKeys, setMany } from "idb-keyval";
import { createSeededStorage } from "../fakes/createSeededStorage";
import { createScenarioData, scenarioNameSchema } from "../scenarios/createScenarioData";
import { loadImportPath } from "./loadImportPath";

const indexedDbStorage: KeyValueStorage = {
  clear: () => clear(),
  getAllKeys: () => listKeys<string>(),
  async multiGet(keys) {
    const values = await getMany<string | undefined>([...keys]);
    return keys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) => setMany(entries),
  multiRemove: (keys) => delMany([...keys]),
};

/**
 * The data of `importPath`, or else of `scenario`, lives in memory. With neither parameter, data is
 * kept in IndexedDB and survives a reload.
 */
export function createPreviewStorage(parameters: URLSearchParams): KeyValueStorage {
  const importPath = parameters.get("importPath");
  if (importPath !== null) return createSeededStorage(loadImportPath(importPath));
  if (!parameters.has("scenario")) return indexedDbStorage;
  const scenarioName = scenarioNameSchema.parse(parameters.get("scenario"));
  return createSeededStorage(createScenarioData(scenarioName, Date.now()));
}
