import { toDateTime } from "@ringlet/domain/dates/localDate";
import { selectItemOfKind } from "../items/itemSelectors";
import type { AppThunk } from "../storeTypes";
import { itemPinned } from "../today/todaySlice";
import { refreshToday } from "../today/todayThunks";
import { selectGoalMilestones, selectMilestone } from "./milestoneSelectors";
import { saveGoal } from "./saveGoal";

/** Does nothing when the milestone no longer exists, as when Undo is pressed after its deletion. */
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

/** With `shouldPin`, the goal keeps its position on Today after it is reached. */
export function completeGoal(goalId: string, { shouldPin = false } = {}): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(refreshToday());
    if (shouldPin) dispatch(itemPinned(goalId));
    dispatch(setGoalDoneAt(goalId, toDateTime(clock.getTimestamp())));
  };
}
