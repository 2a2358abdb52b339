import { getCompletionCount, listDoneDates } from "@ringlet/domain/completions/completionLog";
import { buildCompletions, buildHabit, buildRoom, buildRoomTask } from "@ringlet/test/builders";
import { TODAY } from "@ringlet/test/launchOptions";
import { openTestStore } from "@ringlet/test/openTestStore";
import { afterEach, describe, expect, test, vi } from "vitest";
import { itemsDeleted } from "../items/itemsSlice";
import { selectRoomFreshness } from "../rooms/roomSelectors";
import { selectToday } from "../today/todaySlice";
import { selectCompletions } from "./completionSelectors";
import {
  backdateCompletion,
  decrementCompletion,
  incrementCompletion,
  incrementTodayCompletion,
  markDateMissed,
  setCompletionCount,
} from "./completionThunks";

const YESTERDAY = "2027-10-13";
const habit = buildHabit({ perDay: 3, target: 21 });

async function openStoreWithCounts(counts: Record<string, number>, now?: string) {
  const completions = buildCompletions({ [habit.id]: counts });
  const { store } = await openTestStore({ data: { items: [habit], completions }, now });
  const getCount = (date: string) =>
    getCompletionCount(selectCompletions(store.getState()), habit.id, date);
  return { store, getCount };
}

test("an increment stops at perDay", async () => {
  const { store, getCount } = await openStoreWithCounts({ [TODAY]: 3 });

  expect(store.dispatch(incrementCompletion(habit.id, TODAY))).toBe(false);
  expect(getCount(TODAY)).toBe(3);
});

test("a decrement of a count above perDay leaves the day incomplete", async () => {
  const { store, getCount } = await openStoreWithCounts({ [TODAY]: 8 });

  store.dispatch(decrementCompletion(habit.id, TODAY));

  expect(getCount(TODAY)).toBe(2);
});

test.each([
  ["moves one count", 1, [2, 1]],
  ["does nothing when the previous date is full", 3, [3, 2]],
])("backdating %s", async (_description, yesterdayCount, expectedCounts) => {
  const { store, getCount } = await openStoreWithCounts({
    [YESTERDAY]: yesterdayCount,
    [TODAY]: 2,
  });

  store.dispatch(backdateCompletion(habit.id, TODAY));

  expect([getCount(YESTERDAY), getCount(TODAY)]).toEqual(expectedCounts);
});

test.each([TODAY, "2027-10-15"])("%s is not past, so it cannot be marked missed", async (date) => {
  const { store } = await openStoreWithCounts({});

  store.dispatch(markDateMissed(habit.id, date));

  expect(selectCompletions(store.getState())).toEqual({});
});

test("a deleted item gets no Completion", async () => {
  const { store } = await openStoreWithCounts({});
  store.dispatch(itemsDeleted([habit.id]));

  store.dispatch(setCompletionCount(habit.id, TODAY, 1));

  expect(selectCompletions(store.getState())).toEqual({});
});

describe("the date of a new count", () => {
  afterEach(() => void vi.unstubAllEnvs());

  test("is the new date after midnight, even before a timer has run", async () => {
    const { store, getCount } = await openStoreWithCounts({}, `${YESTERDAY}T23:59`);
    vi.setSystemTime(new Date(`${TODAY}T00:01`));

    store.dispatch(incrementTodayCompletion(habit));

    expect(getCount(TODAY)).toBe(1);
  });

  test.each([
    ["America/Los_Angeles", "2027-03-10T23:30-08:00"],
    ["Pacific/Auckland", "2027-03-10T00:30+13:00"],
  ])("is the local date in %s at %s", async (timeZone, now) => {
    vi.stubEnv("TZ", timeZone);
    const { store, getCount } = await openStoreWithCounts({}, now);

    store.dispatch(incrementTodayCompletion(habit));

    expect(getCount("2027-03-10")).toBe(1);
  });

  test("is kept, at freshness 100, when travel moves the device to an earlier date", async () => {
    const task = buildRoomTask();
    vi.stubEnv("TZ", "Asia/Tokyo");
    const { store, services } = await openTestStore({
      data: { items: [task], rooms: [buildRoom()] },
      now: "2027-03-10T09:00+09:00",
    });
    store.dispatch(incrementTodayCompletion(task));

    vi.stubEnv("TZ", "Pacific/Honolulu");
    services.lifecycle.emitChange("active");

    const state = store.getState();
    expect(selectToday(state)).toBe("2027-03-09");
    expect(listDoneDates(selectCompletions(state), task.id, "2027-03")).toEqual(["2027-03-10"]);
    expect(selectRoomFreshness(state, task.roomId)?.percent).toBe(100);
  });
});
