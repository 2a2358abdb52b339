import type { Goal } from "@ringlet/domain/goals/goalSchema";
import { truncateName } from "@ringlet/i18n/truncateName";
import { completeGoal, setGoalDoneAt } from "@ringlet/store/goals/goalProgressThunks";
import { startTransition } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../../../hooks/storeHooks";
import { useServices } from "../../../hooks/useServices";
import { useShowUndo } from "../overlays/useShowUndo";
import { CompletionRing } from "../progress/CompletionRing";

/** Today's ring for a `goal` without milestones. A press on the full ring only offers Undo again. */
export function GoalRing({ goal }: { goal: Goal }) {
  const { t } = useTranslation("goals");
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const showUndo = useShowUndo({ isNarrow: true });
  const isReached = goal.doneAt !== null;
  const reopenGoal = () => dispatch(setGoalDoneAt(goal.id, null));

  function handlePress() {
    if (!isReached) {
      dispatch(completeGoal(goal.id, { shouldPin: true }));
      haptics.playEffect("success");
    }
    const message = t("snackbar.completed", { title: truncateName(goal.title) });
    startTransition(() => showUndo(message, reopenGoal));
  }

  return (
    <CompletionRing
      name={goal.title}
      hue={goal.hue}
      count={isReached ? 1 : 0}
      requiredCount={1}
      onPress={handlePress}
      onUndo={reopenGoal}
    />
  );
}
