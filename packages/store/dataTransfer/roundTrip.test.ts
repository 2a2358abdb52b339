import { createSeededStorage } from "@ringlet/dev/fakes/createSeededStorage";
import { generateUserData } from "@ringlet/dev/scenarios/createScenarioData";
import { openFileBytes } from "@ringlet/test/exportFiles";
import { DEFAULT_NOW } from "@ringlet/test/launchOptions";
import { openTestStore } from "@ringlet/test/openTestStore";
import { storeStepArbitrary } from "@ringlet/test/storeActions/storeStepArbitrary";
import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { createExportBytes } from "./exportThunks";
import { replaceUserData } from "./importThunks";
import { setPassphrase } from "./passphraseThunks";

const sessionArbitrary = fc.array(storeStepArbitrary, { maxLength: 300, size: "max" });

test("any state that the store's actions reach is equal after an export and an import", async () => {
  const property = fc.asyncProperty(sessionArbitrary, async (steps) => {
    const { store } = await openTestStore();
    for (const { clockChangeMs, action } of steps) {
      vi.setSystemTime(Date.now() + clockChangeMs);
      store.dispatch(action.thunk);
    }
    // Without listeners, only the import can change the state from here on.
    store.close();
    const expectedData = store.getState().data;

    const { bytes } = await store.dispatch(createExportBytes());
    await store.dispatch(replaceUserData(await openFileBytes(bytes)));

    expect(store.getState().data).not.toBe(expectedData);
    expect(store.getState().data).toEqual(expectedData);
  });

  await fc.assert(property, { numRuns: 25 });
});

test("a year of data, which spans many chunks, is equal after an encrypted round trip", async () => {
  const data = generateUserData({ now: Date.parse(DEFAULT_NOW), dayCount: 365, seed: 1 });
  const { store } = await openTestStore({ services: { storage: createSeededStorage(data) } });
  await store.dispatch(setPassphrase("a long passphrase"));
  const expectedData = store.getState().data;

  const { bytes } = await store.dispatch(createExportBytes());
  await store.dispatch(replaceUserData(await openFileBytes(bytes, "a long passphrase")));

  expect(store.getState().data).toEqual(expectedData);
});
