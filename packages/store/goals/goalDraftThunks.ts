import { type GoalDraft, goalDraftSchema } from "@ringlet/domain/goals/goalDraft";
import { type Goal, goalSchema } from "@ringlet/domain/goals/goalSchema";
import { findHabitIdea } from "@ringlet/ideas/catalog";
import { addHabitIdea } from "../ideas/addedIdeas";
import { selectItemOfKind } from "../items/itemSelectors";
import { createItemIdentity } from "../items/itemThunks";
import type { AppThunk } from "../storeTypes";
import { selectMilestone } from "./milestoneSelectors";
import { saveGoal } from "./saveGoal";

/** Returns the id of the new goal. */
export function createGoal(draft: GoalDraft): AppThunk<string> {
  return (dispatch, _getState, services) => {
    const goal = goalSchema.parse({ ...draft, ...createItemIdentity(services), kind: "goal" });
    dispatch(applyDraft(goal, draft));
    return goal.id;
  };
}

export function updateGoal(goalId: string, draft: GoalDraft): AppThunk {
  return (dispatch, getState) => {
    const goal = selectItemOfKind(getState(), "goal", goalId);
    if (goal) dispatch(applyDraft(goal, draft));
  };
}

/** Parses `draft` first, so that an invalid one creates no habit. */
function applyDraft(goal: Goal, draft: GoalDraft): AppThunk {
  return (dispatch, getState) => {
    const { milestones: milestoneDrafts, habitIdeaIds, ...fields } = goalDraftSchema.parse(draft);
    const ideaHabitIds = habitIdeaIds
      .map(findHabitIdea)
      .filter((idea) => idea !== undefined)
      .map((idea) => dispatch(addHabitIdea(idea)));
    const supportingHabitIds = [...new Set([...ideaHabitIds, ...fields.supportingHabitIds])];
    const milestones = milestoneDrafts.map(({ id, title }, order) => {
      const doneAt = selectMilestone(getState(), id)?.doneAt ?? null;
      return { id, goalId: goal.id, title, order, doneAt };
    });
    dispatch(saveGoal({ ...goal, ...fields, supportingHabitIds }, milestones));
  };
}
