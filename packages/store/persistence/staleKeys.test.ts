import { createMemoryStorage } from "@ringlet/dev/fakes/createMemoryStorage";
import { buildCompletions, buildHabit, buildUserData } from "@ringlet/test/builders";
import { expect, test, vi } from "vitest";
import { openDatabase } from "./database";

function buildDataDoneOn(date: string) {
  const completions = buildCompletions({ "habit-1": { [date]: 1 } });
  return buildUserData({ items: [buildHabit()], completions });
}

/** The data of each write has one month, so `keyCount` is the expected count after every write. */
async function openWrittenDatabase() {
  const storage = createMemoryStorage();
  const database = await openDatabase(storage);
  await database.writeData(buildDataDoneOn("2027-07-01"));
  return { storage, database, keyCount: storage.values.size };
}

test("a second write does not list the stored keys", async () => {
  const { storage, database } = await openWrittenDatabase();
  vi.spyOn(storage, "getAllKeys");

  await database.writeData(buildDataDoneOn("2027-08-01"));

  expect(storage.getAllKeys).not.toHaveBeenCalled();
});

test.each([
  ["replaced", "2027-07-02"],
  ["deleted", "2027-08-01"],
])("a second write removes the key of a %s row", async (_change, date) => {
  const { storage, database, keyCount } = await openWrittenDatabase();

  await database.writeData(buildDataDoneOn(date));

  expect(storage.values.size).toBe(keyCount);
});

test("keys that a write failed to remove are removed by the next write", async () => {
  const { storage, database, keyCount } = await openWrittenDatabase();
  vi.spyOn(storage, "multiRemove").mockRejectedValueOnce(new Error("multiRemove failed"));
  await database.writeData(buildDataDoneOn("2027-08-01"));

  await database.writeData(buildDataDoneOn("2027-09-01"));

  expect(storage.values.size).toBe(keyCount);
});

test("removeStaleKeys keeps the rows of a concurrent write", async () => {
  const { storage, database } = await openWrittenDatabase();
  const expectedData = buildDataDoneOn("2027-08-01");

  await Promise.all([database.writeData(expectedData), database.removeStaleKeys()]);

  expect((await openDatabase(storage)).loadedData).toEqual(expectedData);
});
