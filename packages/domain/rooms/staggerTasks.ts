import { addDays, type LocalDate } from "../dates/localDate";
import type { RoomCondition } from "./roomSchema";

/** `maxRemainingRatio` is the part of its interval that the least frequent task has left. */
const STAGGER_PARAMETERS = {
  moderate: { dueCount: 1, maxRemainingRatio: 0.9 },
  dirty: { dueCount: 3, maxRemainingRatio: 0.4 },
};

/**
 * Returns `tasks`, most frequent first, each with an `initialDoneDate` that reflects `condition`.
 * In a clean room every task was done `today`. Otherwise the first `dueCount` tasks are due
 * `today`, and each later task has a larger part of its interval left than the one before it.
 */
export function staggerTasks<Task extends { everyDays: number }>(
  tasks: readonly Task[],
  condition: RoomCondition,
  today: LocalDate,
): (Task & { initialDoneDate: LocalDate })[] {
  return [...tasks]
    .sort((left, right) => left.everyDays - right.everyDays)
    .map((task, index) => {
      const remainingRatio = getRemainingRatio(condition, index, tasks.length);
      const remainingDayCount = Math.ceil(task.everyDays * remainingRatio);
      return { ...task, initialDoneDate: addDays(today, remainingDayCount - task.everyDays) };
    });
}

function getRemainingRatio(condition: RoomCondition, index: number, taskCount: number): number {
  if (condition === "clean") return 1;
  const { dueCount, maxRemainingRatio } = STAGGER_PARAMETERS[condition];
  if (index < dueCount) return 0;
  return (maxRemainingRatio * (index + 1 - dueCount)) / (taskCount - dueCount);
}
