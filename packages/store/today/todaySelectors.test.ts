import { buildChore, buildHabit, buildRoom, buildRoomTask } from "@ringlet/test/builders";
import { openTestStore } from "@ringlet/test/openTestStore";
import { expect, test } from "vitest";
import { incrementTodayCompletion } from "../completions/completionThunks";
import { archiveItem } from "../items/itemThunks";
import { selectCollapsedItemIds, selectDaySummary, selectListedItemIds } from "./todaySelectors";

const habit = buildHabit();
const data = {
  items: [buildChore(), buildHabit({ id: "habit-2", order: 1 }), buildRoomTask(), habit],
  rooms: [buildRoom()],
};

test("done items are ordered by group, as the listed items are", async () => {
  const { store } = await openTestStore({ data });

  for (const item of data.items) store.dispatch(incrementTodayCompletion(item));

  expect(selectCollapsedItemIds(store.getState(), "all")).toEqual([
    "habit-1",
    "habit-2",
    "task-1",
    "chore-1",
  ]);
});

test("the summary excludes archived items", async () => {
  const { store } = await openTestStore({ data });
  store.dispatch(incrementTodayCompletion(habit));

  store.dispatch(archiveItem("chore-1"));

  expect(selectDaySummary(store.getState(), "all")).toEqual({
    doneCount: 1,
    dueCount: 2,
    totalCount: 3,
  });
});

test.each([
  ["inactive", ["habit-1", "habit-2"]],
  ["background", ["habit-2"]],
] as const)(
  "with a pinned done habit, the %s state lists %j",
  async (lifecycleState, expectedIds) => {
    const { store, services } = await openTestStore({ data });
    store.dispatch(incrementTodayCompletion(habit, { shouldPin: true }));

    services.lifecycle.emitChange(lifecycleState);

    expect(selectListedItemIds(store.getState(), "habits")).toEqual(expectedIds);
  },
);
