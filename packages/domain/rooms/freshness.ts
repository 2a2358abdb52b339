import { getDayDifference } from "../dates/localDate";
import { isItemActive } from "../items/itemSchema";
import { type IntervalStatus, isPending } from "../items/itemStatus";

export type FreshnessSummary = {
  /** An integer from 0 to 100, rounded up so that 0 always means due. */
  percent: number;
  dueCount: number;
};

/** Averages the freshness of the active tasks in `statuses`. Returns null when there are none. */
export function getFreshnessSummary(statuses: readonly IntervalStatus[]): FreshnessSummary | null {
  const activeStatuses = statuses.filter(({ item }) => isItemActive(item));
  if (activeStatuses.length === 0) return null;
  const total = activeStatuses.reduce((sum, status) => sum + getFreshness(status), 0);
  // Floating-point error would otherwise round an exact integer up to the next one.
  const average = Number((total / activeStatuses.length).toFixed(9));
  return { percent: Math.ceil(average), dueCount: activeStatuses.filter(isPending).length };
}

/** Falls from 100 on the day that the task was last done to 0 on its due date. Never done is 0. */
function getFreshness({ date, lastDoneDate, dueDate }: IntervalStatus): number {
  if (lastDoneDate === null) return 0;
  const freshness =
    (100 * getDayDifference(date, dueDate)) / getDayDifference(lastDoneDate, dueDate);
  return Math.min(Math.max(freshness, 0), 100);
}
