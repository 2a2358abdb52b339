import type { GoalStatus } from "@ringlet/domain/goals/goalStatus";
import type { Milestone } from "@ringlet/domain/goals/milestoneSchema";
import { truncateName } from "@ringlet/i18n/truncateName";
import {
  completeGoal,
  completeMilestone,
  setGoalDoneAt,
  setMilestoneDoneAt,
} from "@ringlet/store/goals/goalProgressThunks";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../../hooks/storeHooks";
import { useCompletionHaptic } from "../../hooks/useCompletionHaptic";
import { useServices } from "../../hooks/useServices";
import { useShowUndo } from "../common/overlays/useShowUndo";

/** Each toggle offers Undo, which restores the previous `doneAt` and so keeps the original date. */
export function useGoalChecklist({ goal, doneCount, milestoneCount }: GoalStatus) {
  const { t } = useTranslation("goals");
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const playHaptic = useCompletionHaptic();
  const showUndo = useShowUndo({ isNarrow: true });

  function showGoalReachedFeedback(undoToggle: () => void) {
    haptics.playEffect("success");
    showUndo(t("snackbar.reached"), undoToggle);
  }

  function toggleGoal() {
    const undoToggle = () => dispatch(setGoalDoneAt(goal.id, goal.doneAt));
    if (goal.doneAt === null) {
      dispatch(completeGoal(goal.id));
      showGoalReachedFeedback(undoToggle);
    } else {
      dispatch(setGoalDoneAt(goal.id, null));
      showUndo(t("snackbar.reopened", { title: truncateName(goal.title) }), undoToggle);
    }
  }

  function toggleMilestone({ id, title, doneAt }: Milestone) {
    const undoToggle = () => dispatch(setMilestoneDoneAt(id, doneAt));
    if (doneAt !== null) {
      dispatch(setMilestoneDoneAt(id, null));
      showUndo(t("snackbar.reopened", { title: truncateName(title) }), undoToggle);
      return;
    }
    dispatch(completeMilestone(id));
    if (doneCount + 1 === milestoneCount) {
      showGoalReachedFeedback(undoToggle);
    } else {
      playHaptic();
      showUndo(t("snackbar.completed", { title: truncateName(title) }), undoToggle);
    }
  }

  return { toggleGoal, toggleMilestone };
}
