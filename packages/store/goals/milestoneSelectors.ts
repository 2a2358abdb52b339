import { createSelector } from "@reduxjs/toolkit";
import { filterDoneOnDate, sortByLatestDone } from "@ringlet/domain/goals/doneAt";
import { sortByOrder } from "@ringlet/domain/records/ordering";
import { selectItems } from "../items/itemSelectors";
import type { RootState } from "../storeTypes";
import { selectToday } from "../today/todaySlice";

const selectMilestones = (state: RootState) => state.data.milestones;

export const selectMilestone = (state: RootState, milestoneId: string) =>
  selectMilestones(state)[milestoneId];

/** The milestones of one goal, in the user's order. */
export const selectGoalMilestones = createSelector(
  [selectMilestones, (_state: RootState, goalId: string | undefined) => goalId],
  (milestones, goalId) =>
    sortByOrder(Object.values(milestones).filter((milestone) => milestone.goalId === goalId)),
);

/** Omits the milestones of archived goals. */
export const selectMilestoneIdsDoneToday = createSelector(
  [selectMilestones, selectItems, selectToday],
  (milestones, items, today) =>
    sortByLatestDone(filterDoneOnDate(Object.values(milestones), today))
      .filter(({ goalId }) => !items[goalId]?.archived)
      .map(({ id }) => id),
);
