import { createMemoryStorage, type MemoryStorage } from "@ringlet/dev/fakes/createMemoryStorage";
import { listDates } from "@ringlet/domain/dates/localDate";
import { buildCompletions, buildHabit, buildRoom, buildUserData } from "@ringlet/test/builders";
import { createFaultyStorage } from "@ringlet/test/createFaultyStorage";
import { describe, expect, test, vi } from "vitest";
import type { UserData } from "../userData";
import { openDatabase } from "./database";
import { POINTER_KEY } from "./storageLayout";

const MEGABYTE = 1_000_000;

const oldRecords = {
  items: [buildHabit()],
  completions: buildCompletions({
    "habit-1": { "2027-07-01": 1, "2027-08-01": 1, "2027-09-01": 1 },
  }),
};
const oldData = buildUserData(oldRecords);
const newData = buildUserData({
  items: [buildHabit({ name: "Write" })],
  rooms: [buildRoom()],
  settings: { look: "calm" },
  completions: buildCompletions({
    "habit-1": { "2027-08-01": 1, "2027-09-02": 1, "2027-10-01": 1 },
  }),
});

async function loadData(storage: MemoryStorage) {
  return (await openDatabase(storage)).loadedData;
}

async function writeData(storage: MemoryStorage, data: UserData) {
  await (await openDatabase(storage)).writeData(data);
}

function listValueSizes({ values }: MemoryStorage) {
  return [...values.values()].map((value) => Buffer.byteLength(value));
}

/** Returns `habitCount` habits, with ids as long as a UUID, that are done on each date. */
function buildDailyHistory(habitCount: number, startDate: string, endDate: string) {
  const items = Array.from({ length: habitCount }, (_, index) =>
    buildHabit({ id: `habit-${index}`.padEnd(36, "x") }),
  );
  const counts = Object.fromEntries(listDates({ startDate, endDate }).map((date) => [date, 1]));
  const completions = buildCompletions(Object.fromEntries(items.map(({ id }) => [id, counts])));
  return buildUserData({ items, completions });
}

describe("a multi-row write", async () => {
  const referenceStorage = await createFaultyStorage(oldRecords);
  await writeData(referenceStorage, newData);
  const { mutatedKeys } = referenceStorage;
  const pointerIndex = mutatedKeys.indexOf(POINTER_KEY);
  const mutationLimits = [...mutatedKeys.keys(), mutatedKeys.length];

  async function interruptWrite(mutationLimit: number) {
    const storage = await createFaultyStorage(oldRecords);
    storage.faults.mutationLimit = mutationLimit;
    const [result] = await Promise.allSettled([writeData(storage, newData)]);
    storage.faults.mutationLimit = Number.POSITIVE_INFINITY;
    return { storage, status: result.status };
  }

  test("writes several keys before the pointer and removes several after it", () => {
    expect(mutatedKeys.slice(0, pointerIndex).length).toBeGreaterThan(5);
    expect(mutatedKeys.slice(pointerIndex + 1).length).toBeGreaterThan(5);
  });

  test.each(mutationLimits.slice(0, pointerIndex + 1))(
    "cut off after %i keys rejects and leaves the old state",
    async (mutationLimit) => {
      const { storage, status } = await interruptWrite(mutationLimit);

      expect(status).toBe("rejected");
      expect(await loadData(storage)).toEqual(oldData);
    },
  );

  test.each(mutationLimits.slice(pointerIndex + 1))(
    "cut off after %i keys resolves and leaves the new state",
    async (mutationLimit) => {
      const { storage, status } = await interruptWrite(mutationLimit);

      expect(status).toBe("fulfilled");
      expect(await loadData(storage)).toEqual(newData);
    },
  );

  test.each(mutationLimits)(
    "cut off after %i keys leaves no stale key after the next write",
    async (mutationLimit) => {
      const { storage } = await interruptWrite(mutationLimit);

      await writeData(storage, newData);

      expect(storage.values.size).toBe(referenceStorage.values.size);
    },
  );
});

describe("after a rejected pointer write that took effect", () => {
  async function openWithRejectedCommit() {
    const storage = await createFaultyStorage(oldRecords);
    const database = await openDatabase(storage);
    const { multiSet } = storage;
    vi.spyOn(storage, "multiSet")
      .mockImplementationOnce(multiSet)
      .mockImplementationOnce(async (entries) => {
        await multiSet(entries);
        throw new Error("The pointer write was not confirmed");
      });
    await expect(database.writeData(newData)).rejects.toThrow("not confirmed");
    return { storage, database };
  }

  test("a return to the old state is written", async () => {
    const { storage, database } = await openWithRejectedCommit();

    await database.writeData(database.loadedData);

    expect(await loadData(storage)).toEqual(oldData);
  });

  test("removeStaleKeys rejects and keeps the rows in use", async () => {
    const { storage, database } = await openWithRejectedCommit();

    await expect(database.removeStaleKeys()).rejects.toThrow("is unknown");

    expect(await loadData(storage)).toEqual(newData);
  });

  test("an interrupted retry does not overwrite the rows in use", async () => {
    const { storage, database } = await openWithRejectedCommit();
    storage.faults.mutationLimit = storage.mutatedKeys.length + 3;

    await expect(database.writeData(oldData)).rejects.toThrow("mutationLimit");

    expect(await loadData(storage)).toEqual(newData);
  });
});

test("only the changed row is written", async () => {
  const storage = await createFaultyStorage(oldRecords);
  const database = await openDatabase(storage);

  await database.writeData({ ...database.loadedData, rooms: newData.rooms });

  const writtenKeys = storage.mutatedKeys.filter((key) => storage.values.has(key));
  expect(writtenKeys).toEqual(["ringlet/rooms@2.0", "ringlet/manifest@2", POINTER_KEY]);
});

test("concurrent writes are committed in call order", async () => {
  const storage = createMemoryStorage();
  const database = await openDatabase(storage);

  await Promise.all([database.writeData(oldData), database.writeData(newData)]);

  expect(await loadData(storage)).toEqual(newData);
});

test("a key outside the database prefix is kept", async () => {
  const storage = createMemoryStorage(new Map([["library/cache", "value"]]));

  await writeData(storage, newData);

  expect(storage.values.get("library/cache")).toBe("value");
});

test("a row above 1 MB is split across keys and loads whole", async () => {
  const storage = createMemoryStorage();
  const data = buildDailyHistory(500, "2027-10-01", "2027-10-31");
  expect(JSON.stringify(data.completions["2027-10"]).length).toBeGreaterThan(MEGABYTE);

  await writeData(storage, data);

  expect(Math.max(...listValueSizes(storage))).toBeLessThan(MEGABYTE);
  expect(await loadData(storage)).toEqual(data);
});

test("20 daily items for ten years fit the value and database size limits", async () => {
  const storage = createMemoryStorage();

  await writeData(storage, buildDailyHistory(20, "2018-01-01", "2027-12-31"));

  const sizes = listValueSizes(storage);
  expect(Math.max(...sizes)).toBeLessThan(MEGABYTE);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(256 * MEGABYTE);
});
