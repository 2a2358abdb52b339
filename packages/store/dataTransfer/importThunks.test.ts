import { buildHabit } from "@ringlet/test/builders";
import { createFaultyStorage } from "@ringlet/test/createFaultyStorage";
import { buildExportBytes, openFileBytes, readFixture } from "@ringlet/test/exportFiles";
import { openTestStore } from "@ringlet/test/openTestStore";
import { describe, expect, test, vi } from "vitest";
import { openDatabase } from "../persistence/database";
import { flushUserData } from "../persistence/persistenceThunks";
import { POINTER_KEY } from "../persistence/storageLayout";
import { deleteAllData } from "../reset/deleteAllData";
import { createExportBytes, shareExport } from "./exportThunks";
import { replaceUserData } from "./importThunks";
import { restoreStorage } from "./restoreStorage";

const file = await openFileBytes(readFixture("version1Export.json"));

async function openStoreOnFaultyStorage() {
  const storage = await createFaultyStorage({ items: [buildHabit({ id: "previous" })] });
  const loadStoredData = async () => (await openDatabase(storage)).loadedData;
  return { storage, loadStoredData, ...(await openTestStore({ services: { storage } })) };
}

describe("export, delete all data, import", () => {
  async function exportAndDelete() {
    const { store, services, loadStoredData } = await openStoreOnFaultyStorage();
    await store.dispatch(replaceUserData(file));
    await vi.advanceTimersByTimeAsync(0);
    const expectedData = await loadStoredData();
    const expectedTriggers = new Map(services.reminders.pendingTriggers);
    const { bytes } = await store.dispatch(createExportBytes());
    await store.dispatch(deleteAllData());
    await vi.advanceTimersByTimeAsync(0);

    async function importExport() {
      await store.dispatch(replaceUserData(await openFileBytes(bytes)));
      await vi.advanceTimersByTimeAsync(0);
    }
    return { services, loadStoredData, expectedData, expectedTriggers, importExport };
  }

  test("returns every record and portable setting", async () => {
    const { loadStoredData, expectedData, importExport } = await exportAndDelete();
    expect((await loadStoredData()).items).toEqual({});

    await importExport();

    expect(await loadStoredData()).toEqual(expectedData);
  });

  test("reschedules the reminders", async () => {
    const { services, expectedTriggers, importExport } = await exportAndDelete();
    expect(services.reminders.pendingTriggers).not.toEqual(expectedTriggers);

    await importExport();

    expect(services.reminders.pendingTriggers).toEqual(expectedTriggers);
  });
});

test("an import keeps the device-bound state, whatever the file's settings say", async () => {
  const { store } = await openTestStore();
  await store.dispatch(shareExport());
  const { deviceState } = store.getState().data;
  const bytes = buildExportBytes({ settings: { ageConfirmed18: true, onboarded: false } });

  await store.dispatch(replaceUserData(await openFileBytes(bytes)));

  expect(store.getState().data).toMatchObject({
    deviceState,
    settings: { ageConfirmed18: false, onboarded: true },
  });
});

test.each([0, 1, 6, 13, 14])(
  "a write that fails after %i keys changes neither the state nor the storage",
  async (mutationLimit) => {
    const { store, storage, loadStoredData } = await openStoreOnFaultyStorage();
    const expectedState = store.getState().data;
    const expectedData = await loadStoredData();
    storage.faults.mutationLimit = mutationLimit;

    await expect(store.dispatch(replaceUserData(file))).rejects.toThrow("mutationLimit");

    expect(store.getState().data).toBe(expectedState);
    expect(await loadStoredData()).toEqual(expectedData);
  },
);

test("a pointer write that takes effect and then rejects is rolled back", async () => {
  const { store, storage, loadStoredData } = await openStoreOnFaultyStorage();
  const expectedData = await loadStoredData();
  const { multiSet } = storage;
  storage.multiSet = async (entries) => {
    await multiSet(entries);
    if (entries[0]?.[0] !== POINTER_KEY) return;
    storage.multiSet = multiSet;
    throw new Error("The pointer write was not confirmed");
  };

  await expect(store.dispatch(replaceUserData(file))).rejects.toThrow("not confirmed");

  expect(await loadStoredData()).toEqual(expectedData);
});

test("a flush during the import does not store the previous data again", async () => {
  const { store, loadStoredData } = await openStoreOnFaultyStorage();

  await Promise.all([store.dispatch(replaceUserData(file)), store.dispatch(flushUserData())]);

  expect((await loadStoredData()).items).toEqual(file.data.items);
});

describe("restoreStorage", () => {
  async function createUnloadableStorage() {
    const storage = await createFaultyStorage({ items: [buildHabit({ id: "previous" })] });
    storage.values.delete(POINTER_KEY);
    return storage;
  }

  test("replaces data that cannot be loaded", async () => {
    const storage = await createUnloadableStorage();

    await restoreStorage(storage, file);

    expect((await openDatabase(storage)).loadedData.items).toEqual(file.data.items);
  });

  test("keeps every stored value when the write fails", async () => {
    const storage = await createUnloadableStorage();
    const expectedValues = Object.fromEntries(storage.values);
    storage.faults.mutationLimit = 6;

    await expect(restoreStorage(storage, file)).rejects.toThrow("mutationLimit");

    expect(Object.fromEntries(storage.values)).toMatchObject(expectedValues);
  });
});
