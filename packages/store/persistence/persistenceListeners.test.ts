import { setImmediate as flushMicrotasks } from "node:timers/promises";
import { buildCompletions, buildHabit } from "@ringlet/test/builders";
import { createFaultyStorage } from "@ringlet/test/createFaultyStorage";
import { openTestStore } from "@ringlet/test/openTestStore";
import { describe, expect, test, vi } from "vitest";
import { archiveItem } from "../items/itemThunks";
import { settingsChanged } from "../settings/settingsSlice";
import { openDatabase } from "./database";
import { selectHasWriteFailed } from "./persistenceSlice";

const habit = buildHabit();
const completions = buildCompletions({ [habit.id]: { "2027-10-01": 1 } });

async function openStoreOnFaultyStorage() {
  const storage = await createFaultyStorage({ items: [habit], completions });
  const { store, services } = await openTestStore({ services: { storage } });
  const readStoredLook = async () => (await openDatabase(storage)).loadedData.settings.look;
  return { store, storage, lifecycle: services.lifecycle, readStoredLook };
}

test("a launch writes nothing", async () => {
  const { storage, lifecycle } = await openStoreOnFaultyStorage();

  await vi.advanceTimersByTimeAsync(60_000);
  lifecycle.emitChange("background");
  await vi.advanceTimersByTimeAsync(100);

  expect(storage.mutatedKeys).toEqual([]);
});

test.each(["inactive", "background"] as const)(
  "the %s state flushes without waiting for a timer",
  async (lifecycleState) => {
    const { store, lifecycle, readStoredLook } = await openStoreOnFaultyStorage();
    store.dispatch(settingsChanged({ look: "calm" }));

    lifecycle.emitChange(lifecycleState);
    await flushMicrotasks();

    expect(await readStoredLook()).toBe("calm");
  },
);

test("a change counts as saved when its stale keys cannot be removed", async () => {
  const { store, storage, readStoredLook } = await openStoreOnFaultyStorage();
  vi.spyOn(storage, "multiRemove").mockRejectedValue(new Error("multiRemove failed"));

  store.dispatch(settingsChanged({ look: "calm" }));
  await vi.advanceTimersByTimeAsync(100);

  expect(await readStoredLook()).toBe("calm");
  expect(selectHasWriteFailed(store.getState())).toBe(false);
});

describe("a change whose write failed", () => {
  async function openStoreWithFailedWrite() {
    const context = await openStoreOnFaultyStorage();
    context.storage.faults.mutationLimit = 0;
    context.store.dispatch(settingsChanged({ look: "calm" }));
    await vi.advanceTimersByTimeAsync(25_000);
    expect(selectHasWriteFailed(context.store.getState())).toBe(true);
    context.storage.faults.mutationLimit = Number.POSITIVE_INFINITY;
    return context;
  }

  test("is included in the next write", async () => {
    const { store, readStoredLook } = await openStoreWithFailedWrite();

    store.dispatch(archiveItem(habit.id));
    await vi.advanceTimersByTimeAsync(100);

    expect(await readStoredLook()).toBe("calm");
  });

  test("is retried every 10 s until it is stored", async () => {
    const { store, readStoredLook } = await openStoreWithFailedWrite();

    await vi.advanceTimersByTimeAsync(10_000);

    expect(await readStoredLook()).toBe("calm");
    expect(selectHasWriteFailed(store.getState())).toBe(false);
  });
});
