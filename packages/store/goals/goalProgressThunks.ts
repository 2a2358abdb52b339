import { toDateTime } from "@ringlet/domain/dates/localDate";
import { selectItemOfKind } from "../items/itemSelectors";
import type { AppThunk } from "../storeTypes";
import { selectGoalMilestones, selectMilestone } from "./milestoneSelectors";
import { saveGoal } from "./saveGoal";

/** Does nothing when the milestone no longer exists, as when Undo outlives a deletion. */
export function setMilestoneDoneAt(milestoneId: string, doneAt: string | null): AppThunk {
  return (dispatch, getState) => {
    const goalId = selectMilestone(getState(), milestoneId)?.goalId;
    const goal = selectItemOfKind(getState(), "goal", goalId);
    if (!goal) return;
    const milestones = selectGoalMilestones(getState(), goal.id).map((milestone) =>
      milestone.id === milestoneId ? { ...milestone, doneAt } : milestone,
    );
    dispatch(saveGoal(goal, milestones));
  };
}

export function completeMilestone(milestoneId: string): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(setMilestoneDoneAt(milestoneId, toDateTime(clock.getTimestamp())));
  };
}

/** Has no effect on a goal with milestones, whose `doneAt` is derived from them. */
export function setGoalDoneAt(goalId: string, doneAt: string | null): AppThunk {
  return (dispatch, getState) => {
    const goal = selectItemOfKind(getState(), "goal", goalId);
    if (goal) dispatch(saveGoal({ ...goal, doneAt }, selectGoalMilestones(getState(), goalId)));
  };
}

export function completeGoal(goalId: string): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(setGoalDoneAt(goalId, toDateTime(clock.getTimestamp())));
  };
}
