import type { LocalDate } from "../dates/localDate";
import { compareStrings } from "../records/ordering";
import type { Goal } from "./goalSchema";
import type { Milestone } from "./milestoneSchema";

export type GoalState = "active" | "reached" | "archived";

/** Flat, so that a shallow comparison detects every change. */
export type GoalStatus = {
  goal: Goal;
  doneCount: number;
  milestoneCount: number;
  /** An integer that is 100 only for a reached goal. */
  percent: number;
  nextMilestone: Milestone | null;
};

const MAX_UNREACHED_PERCENT = 99;
const MAX_DATE = "9999-12-31";

/** `milestones` are those of `goal`, in order. */
export function getGoalStatus(goal: Goal, milestones: readonly Milestone[]): GoalStatus {
  const milestoneCount = milestones.length;
  const doneCount = milestones.filter(({ doneAt }) => doneAt !== null).length;
  const donePercent = Math.round((100 * doneCount) / Math.max(milestoneCount, 1));
  return {
    goal,
    doneCount,
    milestoneCount,
    percent: goal.doneAt === null ? Math.min(donePercent, MAX_UNREACHED_PERCENT) : 100,
    nextMilestone: milestones.find(({ doneAt }) => doneAt === null) ?? null,
  };
}

export function getGoalState({ archived, doneAt }: Goal): GoalState {
  if (archived) return "archived";
  return doneAt === null ? "active" : "reached";
}

export function isGoalDue(goal: Goal, date: LocalDate): boolean {
  return getGoalState(goal) === "active" && goal.dueDate !== null && goal.dueDate <= date;
}

/** Ascending, with a null `dueDate` last. */
export function compareDueDates(left: Goal, right: Goal): number {
  return compareStrings(left.dueDate ?? MAX_DATE, right.dueDate ?? MAX_DATE);
}
