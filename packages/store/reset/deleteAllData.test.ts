import { createMemoryStorage } from "@ringlet/dev/fakes/createMemoryStorage";
import { SECRET_KEYS } from "@ringlet/platform/secretStorage";
import { buildCompletions, buildHabit } from "@ringlet/test/builders";
import { createFaultyStorage } from "@ringlet/test/createFaultyStorage";
import { openTestStore } from "@ringlet/test/openTestStore";
import { describe, expect, test, vi } from "vitest";
import { openDatabase } from "../persistence/database";
import { flushUserData } from "../persistence/persistenceThunks";
import { EMPTY_USER_DATA } from "../userData";
import { selectHasRecords } from "../userDataSelectors";
import { deleteAllData, deleteAllDataWithoutStore } from "./deleteAllData";
import { deleteSecretsOnFirstLaunch } from "./deleteSecrets";

const NO_SECRETS = SECRET_KEYS.map(() => null);

/** Each secret's value is its key. */
async function openPopulatedStore() {
  const storage = await createFaultyStorage({
    items: [buildHabit()],
    completions: buildCompletions({ "habit-1": { "2027-10-13": 1 } }),
  });
  const { store, services } = await openTestStore({ services: { storage } });
  for (const key of SECRET_KEYS) await services.secretStorage.setSecret(key, key);
  const readSecrets = () => Promise.all(SECRET_KEYS.map(services.secretStorage.getSecret));
  const readStoredData = async () => (await openDatabase(storage)).loadedData;
  return { store, services, storage, readSecrets, readStoredData };
}

describe("deleteAllData", () => {
  test("empties the state and the storage", async () => {
    const { store, readStoredData } = await openPopulatedStore();

    expect(await store.dispatch(deleteAllData())).toBe("deleted");

    expect(selectHasRecords(store.getState())).toBe(false);
    expect(await readStoredData()).toEqual(EMPTY_USER_DATA);
  });

  test("leaves no record under any key, despite a concurrent flush", async () => {
    const { store, storage } = await openPopulatedStore();

    await Promise.all([store.dispatch(deleteAllData()), store.dispatch(flushUserData())]);

    expect([...storage.values.values()].join()).not.toContain("habit-1");
  });

  test("deletes every secret", async () => {
    const { store, readSecrets } = await openPopulatedStore();

    await store.dispatch(deleteAllData());

    expect(await readSecrets()).toEqual(NO_SECRETS);
  });

  test("deletes temporary files", async () => {
    const { store, services } = await openPopulatedStore();
    await services.fileTransfer.shareFile("export.json", new Uint8Array(1));

    await store.dispatch(deleteAllData());

    expect(services.fileTransfer.temporaryFileNames.size).toBe(0);
  });

  test("signs out of the cloud drive", async () => {
    const { store, services } = await openPopulatedStore();
    await services.backupAuthorization.signIn();

    await store.dispatch(deleteAllData());

    expect(await services.backupAuthorization.getStatus()).toBe("signedOut");
  });

  test.each([0, 1, 2, 3, 4, 5, 6, 7])(
    "deletes nothing when the write fails after %i keys",
    async (keyCount) => {
      const { store, storage, readSecrets, readStoredData } = await openPopulatedStore();
      const expectedData = await readStoredData();
      storage.faults.mutationLimit = keyCount;

      expect(await store.dispatch(deleteAllData())).toBe("storageFailed");

      expect(store.getState().data).toMatchObject(expectedData);
      expect(await readStoredData()).toEqual(expectedData);
      expect(await readSecrets()).toEqual(SECRET_KEYS);
    },
  );

  test("keeps the lock when another secret cannot be deleted", async () => {
    const { store, services, readSecrets } = await openPopulatedStore();
    vi.spyOn(services.secretStorage, "deleteSecret").mockRejectedValueOnce(
      new Error("deleteSecret failed"),
    );

    expect(await store.dispatch(deleteAllData())).toBe("cleanupFailed");

    expect(await readSecrets()).toContain("appLock");
  });
});

describe("deleteAllData while storage keys cannot be removed", () => {
  async function openWithRejectedRemovals() {
    const populatedStore = await openPopulatedStore();
    const multiRemove = vi
      .spyOn(populatedStore.storage, "multiRemove")
      .mockRejectedValue(new Error("multiRemove failed"));
    return { ...populatedStore, multiRemove };
  }

  test("reports a failure on every attempt", async () => {
    const { store } = await openWithRejectedRemovals();

    expect(await store.dispatch(deleteAllData())).toBe("storageFailed");
    expect(await store.dispatch(deleteAllData())).toBe("storageFailed");
  });

  test("keeps the lock", async () => {
    const { store, readSecrets } = await openWithRejectedRemovals();

    await store.dispatch(deleteAllData());

    expect(await readSecrets()).toContain("appLock");
  });

  test("removes the records on a retry after the storage recovers", async () => {
    const { store, storage, multiRemove } = await openWithRejectedRemovals();
    await store.dispatch(deleteAllData());
    multiRemove.mockRestore();

    expect(await store.dispatch(deleteAllData())).toBe("deleted");

    expect([...storage.values.values()].join()).not.toContain("habit-1");
  });
});

test("deleteAllDataWithoutStore keeps the secrets when the storage cannot be cleared", async () => {
  const { services, storage, readSecrets } = await openPopulatedStore();
  storage.faults.mutationLimit = 0;

  expect(await deleteAllDataWithoutStore(services)).toBe("storageFailed");

  expect(await readSecrets()).toEqual(SECRET_KEYS);
});

describe("deleteSecretsOnFirstLaunch", () => {
  test("deletes the secrets when no database exists", async () => {
    const { services, readSecrets } = await openPopulatedStore();

    await deleteSecretsOnFirstLaunch({ ...services, storage: createMemoryStorage() });

    expect(await readSecrets()).toEqual(NO_SECRETS);
  });

  test("keeps the secrets when a database exists", async () => {
    const { services, readSecrets } = await openPopulatedStore();

    await deleteSecretsOnFirstLaunch(services);

    expect(await readSecrets()).toEqual(SECRET_KEYS);
  });

  test("keeps the secrets when the storage cannot be read", async () => {
    const { services, storage, readSecrets } = await openPopulatedStore();
    vi.spyOn(storage, "getAllKeys").mockRejectedValue(new Error("getAllKeys failed"));

    await expect(deleteSecretsOnFirstLaunch(services)).rejects.toThrow("getAllKeys failed");

    expect(await readSecrets()).toEqual(SECRET_KEYS);
  });
});
