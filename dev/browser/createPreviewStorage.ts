import type { KeyValueStorage } from "@ringlet/platform/keyValueStorage";
import { createSeededStorage } from "../fakes/createSeededStorage";
import { createScenarioData, scenarioNameSchema } from "../scenarios/createScenarioData";
import { indexedDbStorage } from "./indexedDbStorage";
import { loadImportPath } from "./loadImportPath";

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
