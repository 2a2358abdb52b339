import type { CheckIn } from "../checkIns/checkInSchema";
import type { LocalDate } from "../dates/localDate";
import type { FocusSession } from "../focus/focusSessionSchema";
import type { Goal } from "../goals/goalSchema";
import type { Milestone } from "../goals/milestoneSchema";
import type { CompletableItem } from "../items/itemSchema";
import type { ItemGroup } from "../today/itemGroup";
import type { Tracker } from "../trackers/trackerSchema";
import type { Win } from "../wins/winSchema";

/**
 * One record on one date: a row in the day's list, and 1 in the count that sets its heat level.
 * A fast is not an activity, so it reaches neither the heat-map nor the shared text.
 */
export type Activity = {
  date: LocalDate;
  /** What it adds to the total of `category`: milliseconds for "focus", otherwise a count. */
  amount: number;
} & (
  | { category: ItemGroup; record: CompletableItem }
  | { category: "focus"; record: FocusSession }
  | { category: "wins"; record: Win }
  | { category: "goals"; record: Goal }
  | { category: "milestones"; record: Milestone }
  | { category: "trackers"; record: Tracker; delta: number }
  | { category: "checkIns"; record: CheckIn }
);

export type ActivityCategory = Activity["category"];
