import { createMemoryStorage } from "@ringlet/dev/fakes/createMemoryStorage";
import { buildCompletions, buildHabit } from "@ringlet/test/builders";
import { createFaultyStorage } from "@ringlet/test/createFaultyStorage";
import { describe, expect, test } from "vitest";
import { ZodError } from "zod";
import { EMPTY_USER_DATA } from "../userData";
import { openDatabase } from "./database";
import { NewerSchemaVersionError } from "./readSnapshot";
import { getManifestKey, getPartKey, POINTER_KEY, SCHEMA_VERSION } from "./storageLayout";

const habit = buildHabit();
const data = { items: [habit], completions: buildCompletions({ [habit.id]: { "2027-10-01": 1 } }) };
const MANIFEST_KEY = getManifestKey(1);
const ITEMS_KEY = getPartKey("items", 1, 0);
const MONTH_KEY = getPartKey("completions/2027-10", 1, 0);

test("a fresh install loads empty data", async () => {
  expect((await openDatabase(createMemoryStorage())).loadedData).toEqual(EMPTY_USER_DATA);
});

describe("the load rejects without writing", () => {
  test("when the read rejects", async () => {
    const storage = await createFaultyStorage(data);
    storage.faults.isReadRejected = true;

    await expect(openDatabase(storage)).rejects.toThrow("isReadRejected");
    expect(storage.mutatedKeys).toEqual([]);
  });

  test.each([POINTER_KEY, MANIFEST_KEY, ITEMS_KEY, MONTH_KEY])(
    "when %s is missing",
    async (key) => {
      const storage = await createFaultyStorage(data);
      storage.values.delete(key);

      await expect(openDatabase(storage)).rejects.toThrow(key);
      expect(storage.mutatedKeys).toEqual([]);
    },
  );

  test.each([
    ["the manifest is truncated", MANIFEST_KEY, '{"schemaVersion":1,"ro', SyntaxError],
    ["a month is truncated", MONTH_KEY, '{"habit-1":{"2027-', SyntaxError],
    ["a month is null", MONTH_KEY, "null", "not a JSON object"],
    [
      "an item is invalid",
      ITEMS_KEY,
      JSON.stringify({ [habit.id]: { ...habit, perDay: 0 } }),
      ZodError,
    ],
    [
      "the schema version is newer",
      MANIFEST_KEY,
      JSON.stringify({ schemaVersion: SCHEMA_VERSION + 1 }),
      NewerSchemaVersionError,
    ],
  ])("when %s", async (_description, key, value, expectedError) => {
    const storage = await createFaultyStorage(data);
    storage.values.set(key, value);

    await expect(openDatabase(storage)).rejects.toThrow(expectedError);
    expect(storage.mutatedKeys).toEqual([]);
  });
});
