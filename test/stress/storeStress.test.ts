import { createExportBytes } from "@ringlet/store/dataTransfer/exportThunks";
import { mergeImportedData } from "@ringlet/store/dataTransfer/mergeImportedData";
import type { UserData } from "@ringlet/store/userData";
import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { openFileBytes } from "../exportFiles";
import { openTestStore } from "../openTestStore";
import { deviceEventArbitrary } from "./deviceEventArbitrary";
import { launchSimulatedDevice, type SimulatedDevice } from "./launchSimulatedDevice";
import { listSelectorArguments } from "./listSelectorArguments";
import { runEverySelector, SELECTORS } from "./runEverySelector";

const INSTALL_COUNT = 8;
const LAUNCHES_PER_INSTALL = 20;
const EVENTS_PER_LAUNCH = 25;
const EVENT_INTERVAL_MS = 100;

const launchArbitrary = fc.array(deviceEventArbitrary, {
  minLength: EVENTS_PER_LAUNCH,
  maxLength: EVENTS_PER_LAUNCH,
});
const installArbitrary = fc.array(launchArbitrary, {
  minLength: LAUNCHES_PER_INSTALL,
  maxLength: LAUNCHES_PER_INSTALL,
});

/** Ignores `_persist`, which redux-persist adds to the state and which is never stored. */
function assertEqualData(actualData: UserData, expectedData: UserData) {
  expect(actualData).toEqual({ ...expectedData, _persist: undefined });
}

async function assertExportRoundTrip({ store }: SimulatedDevice) {
  const { data } = store.getState();
  const { bytes } = await store.dispatch(createExportBytes());

  // An import ends onboarding.
  const expectedData = { ...data, settings: { ...data.settings, onboarded: true } };
  assertEqualData(mergeImportedData(await openFileBytes(bytes), data), expectedData);
}

async function assertRestartLoadsSavedData(device: SimulatedDevice) {
  const expectedData = await device.waitForSavedData();

  assertEqualData(await device.restartApp(), expectedData);
}

test("any sequence of actions, restarts and device faults leaves the data readable", async () => {
  // The listener middleware reports the errors of its effects only to the console.
  const logError = vi.spyOn(console, "error");
  const property = fc.asyncProperty(installArbitrary, async (launches) => {
    vi.stubEnv("TZ", "UTC");
    const device = await launchSimulatedDevice();
    for (const events of launches) {
      for (const { applyEvent } of events) {
        await applyEvent(device);
        await vi.advanceTimersByTimeAsync(EVENT_INTERVAL_MS);
        runEverySelector(device.store.getState());
      }
      await assertExportRoundTrip(device);
      await assertRestartLoadsSavedData(device);
    }
    device.store.close();
    expect(logError).not.toHaveBeenCalled();
  });

  // Shrinking hundreds of events would exceed the test's timeout.
  await fc.assert(property, { numRuns: INSTALL_COUNT, endOnFailure: true });
});

test("each name in listSelectorArguments is an exported selector", async () => {
  const { store } = await openTestStore();

  const names = Object.keys(listSelectorArguments(store.getState()));

  expect(names.filter((name) => !SELECTORS.has(name))).toEqual([]);
});
