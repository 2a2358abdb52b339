import { TODAY } from "@ringlet/test/launchOptions";
import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays } from "../dates/localDate";
import { type RoomCondition, roomConditionSchema } from "./roomSchema";
import { staggerTasks } from "./staggerTasks";

const tasksArbitrary = fc.array(fc.record({ everyDays: fc.integer({ min: 1, max: 365 }) }));
const conditionArbitrary = fc.constantFrom(...roomConditionSchema.options);

function listDueDates(tasks: { everyDays: number }[], condition: RoomCondition) {
  return staggerTasks(tasks, condition, TODAY).map((task) =>
    addDays(task.initialDoneDate, task.everyDays),
  );
}

test.each([
  ["clean", 0],
  ["moderate", 1],
  ["dirty", 3],
] as const)("the %s condition makes %i of the tasks due today", (condition, expectedCount) => {
  fc.assert(
    fc.property(tasksArbitrary, (tasks) => {
      const dueDates = listDueDates(tasks, condition).filter((dueDate) => dueDate <= TODAY);
      expect(dueDates).toHaveLength(Math.min(expectedCount, tasks.length));
    }),
  );
});

test("no task starts overdue", () => {
  fc.assert(
    fc.property(tasksArbitrary, conditionArbitrary, (tasks, condition) =>
      listDueDates(tasks, condition).every((dueDate) => dueDate >= TODAY),
    ),
  );
});

test("no initialDoneDate is in the future", () => {
  fc.assert(
    fc.property(tasksArbitrary, conditionArbitrary, (tasks, condition) =>
      staggerTasks(tasks, condition, TODAY).every((task) => task.initialDoneDate <= TODAY),
    ),
  );
});

test("no task is due later in a dirty room than in a moderate one", () => {
  fc.assert(
    fc.property(tasksArbitrary, (tasks) => {
      const moderateDueDates = listDueDates(tasks, "moderate");
      return listDueDates(tasks, "dirty").every(
        (date, index) => date <= (moderateDueDates[index] ?? ""),
      );
    }),
  );
});

test("tasks with the same interval get different due dates", () => {
  const tasks = Array.from({ length: 4 }, () => ({ everyDays: 7 }));

  expect(listDueDates(tasks, "moderate")).toEqual([
    TODAY,
    "2027-10-17",
    "2027-10-19",
    "2027-10-21",
  ]);
});
