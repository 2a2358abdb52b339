import { getGoalDoneAt } from "@ringlet/domain/goals/doneAt";
import type { Goal } from "@ringlet/domain/goals/goalSchema";
import { type Milestone, milestoneSchema } from "@ringlet/domain/goals/milestoneSchema";
import { saveItems } from "../items/itemThunks";
import type { AppThunk } from "../storeTypes";
import { selectSupportingHabitIds } from "./goalSelectors";
import { selectGoalMilestones } from "./milestoneSelectors";
import { milestonesDeleted, milestonesSaved } from "./milestonesSlice";

/**
 * Saves `goal` and replaces its milestones with `milestones`. Every change to a milestone goes
 * through here, so `goal.doneAt` always agrees with them. Saves nothing if a record is invalid.
 */
export function saveGoal(goal: Goal, milestones: readonly Milestone[]): AppThunk {
  return (dispatch, getState) => {
    const validMilestones = milestones.map((milestone) => milestoneSchema.parse(milestone));
    const doneAt = getGoalDoneAt(goal, validMilestones);
    const supportingHabitIds = selectSupportingHabitIds(getState(), goal);
    const previousMilestoneIds = selectGoalMilestones(getState(), goal.id).map(({ id }) => id);

    dispatch(saveItems([{ ...goal, doneAt, supportingHabitIds }]));
    dispatch(milestonesDeleted(previousMilestoneIds));
    dispatch(milestonesSaved(validMilestones));
  };
}
