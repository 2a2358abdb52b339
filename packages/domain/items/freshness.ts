import { getDayDifference } from "../dates/localDate";
import type { IntervalStatus } from "./itemStatus";

/** Falls from 100 on the day that the item was last done to 0 on its due date. Never done is 0. */
export function getFreshness({ date, lastDoneDate, dueDate }: IntervalStatus): number {
  if (lastDoneDate === null) return 0;
  const freshness =
    (100 * getDayDifference(date, dueDate)) / getDayDifference(lastDoneDate, dueDate);
  return Math.min(Math.max(freshness, 0), 100);
}
