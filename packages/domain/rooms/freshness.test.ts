import { buildRoomTask } from "@ringlet/test/builders";
import { TODAY } from "@ringlet/test/launchOptions";
import fc from "fast-check";
import { assert, expect, test } from "vitest";
import { addDays } from "../dates/localDate";
import { getItemStatus } from "../items/itemStatus";
import { getFreshnessSummary } from "./freshness";
import type { RoomTask } from "./roomTaskSchema";

function buildTask(everyDays: number, elapsedDayCount: number) {
  return buildRoomTask({ everyDays, initialDoneDate: addDays(TODAY, -elapsedDayCount) });
}

function listStatuses(tasks: RoomTask[], date = TODAY) {
  const statuses = tasks.map((task) => getItemStatus(task, {}, date));
  return statuses.filter((status) => status.type === "interval");
}

function summarizeTasks(tasks: RoomTask[], date = TODAY) {
  const summary = getFreshnessSummary(listStatuses(tasks, date));
  assert(summary);
  return summary;
}

// The elapsed count is negative after the device moves to a time zone with an earlier date.
const tasksArbitrary = fc.array(
  fc
    .tuple(fc.integer({ min: 1, max: 365 }), fc.integer({ min: -2, max: 400 }))
    .map(([everyDays, elapsedDayCount]) => buildTask(everyDays, elapsedDayCount)),
  { minLength: 1 },
);

test.each([
  [7, 0, 100],
  [7, 1, 86],
  [7, 7, 0],
  [7, 30, 0],
  [365, 364, 1],
  [7, -1, 100],
])(
  "a task every %i days, done %i days ago, is %i%% fresh",
  (everyDays, elapsedDayCount, expected) => {
    expect(summarizeTasks([buildTask(everyDays, elapsedDayCount)]).percent).toBe(expected);
  },
);

test("a task that was never done counts as 0", () => {
  expect(summarizeTasks([buildTask(7, 0), buildRoomTask()])).toEqual({ percent: 50, dueCount: 1 });
});

test("floating-point error does not round an integer average up", () => {
  const tasks = [0, 1, 8].map((elapsedDayCount) => buildTask(12, elapsedDayCount));

  expect(summarizeTasks(tasks).percent).toBe(75);
});

test.each([{ enabled: false }, { archived: true }])("a task with %o is excluded", (overrides) => {
  expect(summarizeTasks([buildTask(7, 0), buildRoomTask(overrides)]).percent).toBe(100);
});

test("the summary is null without an active task", () => {
  expect(getFreshnessSummary(listStatuses([buildRoomTask({ enabled: false })]))).toBeNull();
});

test("the percentage is an integer from 0 to 100", () => {
  fc.assert(
    fc.property(tasksArbitrary, (tasks) => {
      const { percent } = summarizeTasks(tasks);
      return Number.isInteger(percent) && percent >= 0 && percent <= 100;
    }),
  );
});

test("the percentage is 0 exactly when every task is due", () => {
  fc.assert(
    fc.property(tasksArbitrary, (tasks) => {
      const { percent, dueCount } = summarizeTasks(tasks);
      expect(percent === 0).toBe(dueCount === tasks.length);
    }),
  );
});

test("the percentage never rises without a Completion", () => {
  fc.assert(
    fc.property(tasksArbitrary, (tasks) => {
      const nextPercent = summarizeTasks(tasks, addDays(TODAY, 1)).percent;
      expect(nextPercent).toBeLessThanOrEqual(summarizeTasks(tasks).percent);
    }),
  );
});
