import { useNavigation } from "@react-navigation/native";
import { getGoalState } from "@ringlet/domain/goals/goalStatus";
import { describeGoalStatus } from "@ringlet/i18n/describeGoalStatus";
import { selectGoalStatus } from "@ringlet/store/goals/goalSelectors";
import { memo } from "react";
import { shallowEqual } from "react-redux";
import { useAppSelector, useToday } from "../../../hooks/storeHooks";
import { useFormatters } from "../../../hooks/useFormatters";
import { ITEM_ICONS } from "../../../theme/itemIcons";
import { ListRow } from "../lists/ListRow";
import { ProgressBar } from "../progress/ProgressBar";
import { GoalRing } from "./GoalRing";

type GoalRowProps = {
  goalId: string;
  /** On Today a goal without milestones has a ring. */
  isOnToday?: boolean;
};

/** A goal with its progress. It re-renders only when its status or the date changes. */
export const GoalRow = memo(function GoalRow({ goalId, isOnToday = false }: GoalRowProps) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const today = useToday();
  const status = useAppSelector((state) => selectGoalStatus(state, goalId), shallowEqual);

  if (!status) return null;
  const { goal, milestoneCount, percent } = status;
  const hasProgressBar = getGoalState(goal) === "active" && milestoneCount > 0;

  return (
    <ListRow
      icon={ITEM_ICONS[goal.icon]}
      hue={goal.hue}
      title={goal.title}
      titleTone={isOnToday && goal.doneAt !== null ? "textSecondary" : "text"}
      subtitle={describeGoalStatus(status, today, formatters)}
      onPress={() => navigation.navigate("GoalDetail", { itemId: goalId })}
      trailing={isOnToday && milestoneCount === 0 && <GoalRing goal={goal} />}
    >
      {hasProgressBar && <ProgressBar progress={percent / 100} hue={goal.hue} />}
    </ListRow>
  );
});
