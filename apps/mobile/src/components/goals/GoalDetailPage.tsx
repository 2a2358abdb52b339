import { describeGoalTiming } from "@ringlet/i18n/describeGoalStatus";
import { selectGoalStatus } from "@ringlet/store/goals/goalSelectors";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { useAppSelector, useToday } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import type { PageProps } from "../../navigation/routes";
import { Button } from "../common/controls/Button";
import { AppText } from "../common/display/AppText";
import { ItemDetailScreen } from "../common/items/ItemDetailScreen";
import { Card } from "../common/layout/Card";
import { DeletedRecordScreen } from "../common/layout/DeletedRecordScreen";
import { SectionHeading } from "../common/layout/SectionHeading";
import { GoalChecklist } from "./GoalChecklist";
import { GoalProgressCard } from "./GoalProgressCard";
import { SupportingHabits } from "./SupportingHabits";

export function GoalDetailPage({ navigation, route }: PageProps<"GoalDetail">) {
  const { t } = useTranslation("goals");
  const formatters = useFormatters();
  const today = useToday();
  const { itemId } = route.params;
  const status = useAppSelector((state) => selectGoalStatus(state, itemId), shallowEqual);

  if (!status) return <DeletedRecordScreen />;
  const { goal, milestoneCount } = status;
  const openEditor = () => navigation.navigate("GoalEditor", { itemId });

  return (
    <ItemDetailScreen
      item={goal}
      appearance={goal}
      subtitle={describeGoalTiming(goal, today, formatters) ?? t("noDueDate")}
      deleteMessage={t("detail.deleteMessage", { count: milestoneCount })}
      onEdit={openEditor}
    >
      <GoalProgressCard status={status} />
      <GoalChecklist status={status} />
      {milestoneCount === 0 && goal.doneAt === null && (
        <Button variant="plain" label={t("detail.addMilestones")} onPress={openEditor} />
      )}
      <SupportingHabits goal={goal} />
      {goal.note !== null && (
        <>
          <SectionHeading title={t("detail.note")} />
          <Card className="p-4">
            <AppText selectable>{goal.note}</AppText>
          </Card>
        </>
      )}
    </ItemDetailScreen>
  );
}
