import { useNavigation } from "@react-navigation/native";
import { selectMilestone } from "@ringlet/store/goals/milestoneSelectors";
import { selectItemOfKind } from "@ringlet/store/items/itemSelectors";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import { ITEM_ICONS } from "../../theme/itemIcons";
import { ListRow } from "../common/lists/ListRow";

type DoneMilestoneRowProps = { milestoneId: string };

export const DoneMilestoneRow = memo(function DoneMilestoneRow({
  milestoneId,
}: DoneMilestoneRowProps) {
  const { t } = useTranslation("today");
  const navigation = useNavigation();
  const milestone = useAppSelector((state) => selectMilestone(state, milestoneId));
  const goal = useAppSelector((state) => selectItemOfKind(state, "goal", milestone?.goalId));

  if (!milestone || !goal) return null;
  return (
    <ListRow
      icon={ITEM_ICONS[goal.icon]}
      hue={goal.hue}
      title={milestone.title}
      subtitle={t("milestoneOfGoal", { title: goal.title })}
      onPress={() => navigation.navigate("GoalDetail", { itemId: goal.id })}
    />
  );
});
