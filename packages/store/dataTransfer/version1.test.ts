import { createMemoryStorage } from "@ringlet/dev/fakes/createMemoryStorage";
import { decodeJson, encodeJson, openFileBytes, readFixture } from "@ringlet/test/exportFiles";
import { expect, test } from "vitest";
import { openDatabase } from "../persistence/database";
import { getManifestKey, getPartKey } from "../persistence/storageLayout";
import type { PortableData } from "./fileFormat";
import { createProgressReporter } from "./progress";
import { serializeUserData } from "./serializeUserData";

// These fixtures are data in the released version 1 formats. Never regenerate them.
const { data: expectedData, exportedAt } = decodeJson(readFixture("version1Export.json"));
const storageEntries: Record<string, string> = decodeJson(readFixture("version1Storage.json"));

async function convertToFileData(data: PortableData) {
  return decodeJson(await serializeUserData(data, exportedAt, createProgressReporter())).data;
}

function buildStorageCopy(overrides: Record<string, string | null> = {}) {
  const entries = { ...storageEntries, ...overrides };
  return encodeJson({ format: "ringlet-storage", savedAt: exportedAt, entries });
}

test.each([
  ["export", readFixture("version1Export.json")],
  ["encrypted export", readFixture("version1EncryptedExport.json")],
  ["storage copy", buildStorageCopy()],
])("a version 1 %s imports with every field", async (_description, bytes) => {
  const { data } = await openFileBytes(bytes);

  expect(await convertToFileData(data)).toMatchObject(expectedData);
});

test("version 1 storage loads with every field", async () => {
  const storage = createMemoryStorage(new Map(Object.entries(storageEntries)));

  const { loadedData } = await openDatabase(storage);

  expect(await convertToFileData(loadedData)).toMatchObject(expectedData);
});

test.each([
  ["damagedStorageCopy", { [getPartKey("items", 1, 0)]: null }],
  ["newerVersion", { [getManifestKey(1)]: '{"schemaVersion":99}' }],
])("a storage copy that cannot be loaded is rejected as %s", async (issue, overrides) => {
  await expect(openFileBytes(buildStorageCopy(overrides))).rejects.toMatchObject({ issue });
});
