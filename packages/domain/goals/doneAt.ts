import { addDays, type LocalDate, toTimestamp } from "../dates/localDate";
import type { Goal } from "./goalSchema";
import type { Milestone } from "./milestoneSchema";

/** Returns 0 when `doneAt` is null. Datetimes can differ in offset, so they do not sort as text. */
function getDoneTimestamp({ doneAt }: Goal | Milestone): number {
  return doneAt === null ? 0 : Date.parse(doneAt);
}

export function sortByLatestDone<T extends Goal | Milestone>(records: readonly T[]): T[] {
  return [...records].sort((left, right) => getDoneTimestamp(right) - getDoneTimestamp(left));
}

/** A goal with milestones is done when the last of them is. A goal without keeps its own `doneAt`. */
export function getGoalDoneAt(goal: Goal, milestones: readonly Milestone[]): string | null {
  if (milestones.some(({ doneAt }) => doneAt === null)) return null;
  const [latestMilestone] = sortByLatestDone(milestones);
  return latestMilestone ? latestMilestone.doneAt : goal.doneAt;
}

/** Returns the records whose `doneAt` falls on `date` in the device's time zone. */
export function filterDoneOnDate<T extends Goal | Milestone>(
  records: readonly T[],
  date: LocalDate,
): T[] {
  const startTimestamp = toTimestamp(date, "00:00");
  const endTimestamp = toTimestamp(addDays(date, 1), "00:00");
  return records.filter((record) => {
    const timestamp = getDoneTimestamp(record);
    return timestamp >= startTimestamp && timestamp < endTimestamp;
  });
}
