import { openStore } from "@ringlet/store/openStore";
import { vi } from "vitest";
import { createFakeReminders } from "../createFakeReminders";
import { createFaultyStorage } from "../createFaultyStorage";
import { openTestStore } from "../openTestStore";

/** Longer than each debounce, and than the delay before a failed write is retried. */
const IDLE_DURATION_MS = 11_000;

export type SimulatedDevice = Awaited<ReturnType<typeof launchSimulatedDevice>>;

/** Runs a fresh install on storage that can fail. `store` is replaced by each restart. */
export async function launchSimulatedDevice() {
  const storage = await createFaultyStorage({ settings: { onboarded: false } });
  const reminders = createFakeReminders({ permissionStatus: "granted" });
  const { store, services } = await openTestStore({ services: { reminders, storage } });
  let savedData = store.getState().data;

  const device = {
    store,
    services,

    /** Returns the latest state that was idle on working storage. It never reads the storage. */
    async waitForSavedData() {
      await vi.advanceTimersByTimeAsync(IDLE_DURATION_MS);
      const isStorageWorking = storage.faults.mutationLimit === Number.POSITIVE_INFINITY;
      if (isStorageWorking) savedData = device.store.getState().data;
      return savedData;
    },

    /** The next write stops after its first key, and each later one is rejected. */
    async rejectWrites() {
      await device.waitForSavedData();
      storage.faults.mutationLimit = storage.mutatedKeys.length + 1;
    },

    acceptWrites() {
      storage.faults.mutationLimit = Number.POSITIVE_INFINITY;
    },

    /** Closes the store without a final write, and returns the data that the next launch loads. */
    async restartApp() {
      device.store.close();
      device.store = await openStore(services);
      return device.store.dispatch((_dispatch, _getState, { database }) => database.loadedData);
    },
  };
  return device;
}
