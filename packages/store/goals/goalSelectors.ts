import { createSelector } from "@reduxjs/toolkit";
import { filterDoneOnDate, sortByLatestDone } from "@ringlet/domain/goals/doneAt";
import type { Goal } from "@ringlet/domain/goals/goalSchema";
import {
  compareDueDates,
  type GoalState,
  type GoalStatus,
  getGoalState,
  getGoalStatus,
  isGoalDue,
} from "@ringlet/domain/goals/goalStatus";
import { selectItemOfKind, selectItems } from "../items/itemSelectors";
import type { RootState } from "../storeTypes";
import { selectPinnedItemIds, selectToday } from "../today/todaySlice";
import { selectGoalMilestones } from "./milestoneSelectors";

/** Every goal, with the earliest due date first. */
const selectGoals = createSelector([selectItems], (items) =>
  Object.values(items)
    .filter((item) => item.kind === "goal")
    .sort(compareDueDates),
);

/** Reached goals are ordered by the latest `doneAt`, and the others by the earliest due date. */
export const selectGoalIds = createSelector(
  [selectGoals, (_state: RootState, goalState: GoalState) => goalState],
  (goals, goalState) =>
    sortByLatestDone(goals.filter((goal) => getGoalState(goal) === goalState)).map(({ id }) => id),
);

export const selectDueGoalIds = createSelector([selectGoals, selectToday], (goals, today) =>
  goals.filter((goal) => isGoalDue(goal, today)).map(({ id }) => id),
);

export const selectGoalIdsReachedToday = createSelector(
  [selectGoals, selectToday],
  (goals, today) =>
    filterDoneOnDate(goals, today)
      .filter(({ archived }) => !archived)
      .map(({ id }) => id),
);

const selectDueOrReachedGoals = createSelector(
  [selectGoals, selectDueGoalIds, selectGoalIdsReachedToday],
  (goals, dueIds, reachedIds) =>
    goals.filter(({ id }) => dueIds.includes(id) || reachedIds.includes(id)),
);

/** The goal rows of Today: due goals and pinned reached goals. */
export const selectListedGoalIds = createSelector(
  [selectDueOrReachedGoals, selectPinnedItemIds],
  (goals, pinnedIds) =>
    goals.filter(({ id, doneAt }) => doneAt === null || pinnedIds.includes(id)).map(({ id }) => id),
);

/** The goal rows behind "Done today". */
export const selectCollapsedGoalIds = createSelector(
  [selectGoalIdsReachedToday, selectPinnedItemIds],
  (reachedIds, pinnedIds) => reachedIds.filter((id) => !pinnedIds.includes(id)),
);

/** Returns a new object on each call: compare it with `shallowEqual`. */
export function selectGoalStatus(
  state: RootState,
  goalId: string | undefined,
): GoalStatus | undefined {
  const goal = selectItemOfKind(state, "goal", goalId);
  return goal && getGoalStatus(goal, selectGoalMilestones(state, goal.id));
}

/** Omits deleted habits, whose ids stay in `supportingHabitIds` until the goal is next saved. */
export const selectSupportingHabitIds = createSelector(
  [selectItems, (_state: RootState, goal: Goal) => goal.supportingHabitIds],
  (items, habitIds) => habitIds.filter((habitId) => items[habitId]?.kind === "habit"),
);
