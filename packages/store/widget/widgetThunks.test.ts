import { createFakeWidgetBridge } from "@ringlet/dev/fakes/createFakeWidgetBridge";
import { createMemoryStorage } from "@ringlet/dev/fakes/createMemoryStorage";
import { getCompletionCount } from "@ringlet/domain/completions/completionLog";
import { createMonthlyLog, listAllRecords } from "@ringlet/domain/records/monthlyLog";
import { buildHabit } from "@ringlet/test/builders";
import { buildCheckIn } from "@ringlet/test/checkInBuilders";
import { createFaultyStorage } from "@ringlet/test/createFaultyStorage";
import type { LaunchOptions } from "@ringlet/test/launchOptions";
import { TODAY } from "@ringlet/test/launchOptions";
import { openTestStore } from "@ringlet/test/openTestStore";
import { buildIncrementAction, buildMoodAction } from "@ringlet/test/widgetBuilders";
import { describe, expect, test, vi } from "vitest";
import type { AppStore } from "../openStore";
import { EMPTY_USER_DATA, userDataReplaced } from "../userData";
import { WIDGET_DEBOUNCE_MS } from "./widgetListeners";
import { selectAppliedWidgetActionIds } from "./widgetSelectors";

// With a `perDay` of 1, the limit on the count would hide an action that is applied twice.
const data = { items: [buildHabit({ target: 56, perDay: 8 })] };

async function launchWithQueue(queue: unknown[], options: LaunchOptions = {}) {
  const widgetBridge = createFakeWidgetBridge(queue);
  const launch = await openTestStore({
    data,
    ...options,
    services: { widgetBridge, ...options.services },
  });
  await vi.advanceTimersByTimeAsync(0);
  return { ...launch, widgetBridge };
}

function getCount(store: AppStore, date = TODAY): number {
  return getCompletionCount(store.getState().data.completions, "habit-1", date);
}

test("an action counts on the date of the press when the app opens two days later", async () => {
  const { store } = await launchWithQueue([buildIncrementAction()], { now: "2027-10-16T09:00" });

  expect([getCount(store), getCount(store, "2027-10-16")]).toEqual([1, 0]);
});

test("an action from a time zone that is a day ahead keeps its date", async () => {
  const { store } = await launchWithQueue([buildIncrementAction({ date: "2027-10-15" })]);

  expect(getCount(store, "2027-10-15")).toBe(1);
});

test("the latest mood is saved and the existing note is kept", async () => {
  const checkIn = buildCheckIn({ date: TODAY, mood: 1, note: "Long day" });
  const { store } = await launchWithQueue([buildMoodAction(2), buildMoodAction(4)], {
    data: { checkIns: createMonthlyLog([checkIn]) },
  });

  expect(listAllRecords(store.getState().data.checkIns)).toEqual([{ ...checkIn, mood: 4 }]);
});

test.each([
  ["null", null],
  ["a string", "incrementCompletion"],
  ["an unknown type", { ...buildIncrementAction(), type: "deleteItem" }],
  ["a missing id", { ...buildIncrementAction(), id: undefined }],
  ["an impossible date", buildIncrementAction({ date: "2027-02-30" })],
  ["a date beyond every time zone", buildIncrementAction({ date: "2027-10-17" })],
  ["a mood out of range", { ...buildMoodAction(5), mood: 6 }],
  ["a repeated id", buildIncrementAction({ id: "first" })],
  ["a deleted item", buildIncrementAction({ itemId: "deleted-habit" })],
  ["an inherited property as the item id", buildIncrementAction({ itemId: "constructor" })],
])("%s is dropped without affecting the other actions", async (_name, entry) => {
  const queue = [
    buildIncrementAction({ id: "first" }),
    entry,
    buildIncrementAction({ id: "last" }),
  ];

  const { store, widgetBridge } = await launchWithQueue(queue);

  const { completions, checkIns } = store.getState().data;
  expect(completions).toEqual({
    "2027-10": { "habit-1": { [TODAY]: expect.objectContaining({ count: 2 }) } },
  });
  expect(checkIns).toEqual({});
  expect(await widgetBridge.readQueue()).toEqual([]);
});

describe("an action is applied exactly once", () => {
  test("when the app is killed between applying it and clearing the queue", async () => {
    const widgetBridge = createFakeWidgetBridge([buildIncrementAction()]);
    widgetBridge.publishSnapshot = () => new Promise(() => {});
    const firstLaunch = await launchWithQueue([], { services: { widgetBridge } });
    firstLaunch.store.close();

    const { store } = await launchWithQueue(await widgetBridge.readQueue(), {
      services: { storage: firstLaunch.services.storage },
    });

    expect([getCount(firstLaunch.store), getCount(store)]).toEqual([1, 1]);
  });

  test.each([0, 1, 2, 3, 4, 5])(
    "when the app is killed after %i key writes",
    async (mutationLimit) => {
      const storage = await createFaultyStorage(data);
      storage.faults.mutationLimit = mutationLimit;
      const queue = [buildIncrementAction()];
      (await launchWithQueue(queue, { services: { storage } })).store.close();

      const { store } = await launchWithQueue(queue, {
        services: { storage: createMemoryStorage(storage.values) },
      });

      expect(getCount(store)).toBe(1);
    },
  );

  test("when it stays queued because its write fails", async () => {
    const storage = await createFaultyStorage(data);
    storage.faults.mutationLimit = 0;

    const { store, widgetBridge } = await launchWithQueue([buildIncrementAction()], {
      services: { storage },
    });
    await vi.advanceTimersByTimeAsync(WIDGET_DEBOUNCE_MS);

    expect(await widgetBridge.readQueue()).toEqual([buildIncrementAction()]);
    expect(getCount(store)).toBe(1);
  });
});

test("an applied id is discarded once its action has left the queue", async () => {
  const { store } = await launchWithQueue([buildIncrementAction()]);

  await vi.advanceTimersByTimeAsync(WIDGET_DEBOUNCE_MS);

  expect(selectAppliedWidgetActionIds(store.getState())).toEqual([]);
});

describe("Delete all data", () => {
  async function deleteDataWithQueuedMood() {
    const launch = await launchWithQueue([]);
    launch.widgetBridge.enqueueAction(buildMoodAction(2));
    launch.store.dispatch(userDataReplaced(EMPTY_USER_DATA));
    await vi.advanceTimersByTimeAsync(0);
    return launch;
  }

  test("clears the snapshot and the queue", async () => {
    const { widgetBridge } = await deleteDataWithQueuedMood();

    expect(widgetBridge.snapshot?.days).toEqual([]);
    expect(await widgetBridge.readQueue()).toEqual([]);
  });

  test("does not save a queued mood", async () => {
    const { store } = await deleteDataWithQueuedMood();

    expect(store.getState().data.checkIns).toEqual({});
  });

  test("does not save a mood that is still queued at the next launch", async () => {
    const { store } = await launchWithQueue([buildMoodAction(2)], {
      services: { storage: createMemoryStorage() },
    });

    expect(store.getState().data.checkIns).toEqual({});
  });
});
