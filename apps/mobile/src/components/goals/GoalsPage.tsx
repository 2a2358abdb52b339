import { selectGoalIds } from "@ringlet/store/goals/goalSelectors";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import type { PageProps } from "../../navigation/routes";
import { Button } from "../common/controls/Button";
import { EmptyState } from "../common/display/EmptyState";
import { BrowseIdeasButton } from "../common/ideas/BrowseIdeasButton";
import { IdeasButton } from "../common/ideas/IdeasButton";
import { GoalRow } from "../common/items/GoalRow";
import { Screen } from "../common/layout/Screen";
import { SectionHeading } from "../common/layout/SectionHeading";
import { StackHeader } from "../common/layout/StackHeader";
import { GroupedList } from "../common/lists/GroupedList";
import { useCollapsibleSection } from "../common/lists/useCollapsibleSection";

const MAX_EXPANDED_GOAL_COUNT = 5;

export function GoalsPage({ navigation }: PageProps<"Goals">) {
  const { t } = useTranslation("goals");
  const activeIds = useAppSelector((state) => selectGoalIds(state, "active"));
  const reachedIds = useAppSelector((state) => selectGoalIds(state, "reached"));
  const archivedIds = useAppSelector((state) => selectGoalIds(state, "archived"));
  const archivedSections = useCollapsibleSection(
    "archived",
    t("archivedSection", { count: archivedIds.length }),
    archivedIds,
  );
  const reachedSections = useCollapsibleSection(
    "reached",
    t("list.reached", { count: reachedIds.length }),
    reachedIds,
    { isInitiallyExpanded: reachedIds.length <= MAX_EXPANDED_GOAL_COUNT },
  );
  const activeSection = {
    key: "active",
    heading: activeIds.length > 0 && <SectionHeading title={t("list.active")} />,
    data: activeIds,
  };
  const emptyKey = reachedIds.length + archivedIds.length > 0 ? "noneActive" : "empty";
  const openIdeas = () => navigation.navigate("IdeaPicker", { kind: "goal" });

  return (
    <Screen
      header={
        <StackHeader title={t("sections.goals")} action={<IdeasButton onPress={openIdeas} />} />
      }
      footer={
        <Button
          icon={Plus}
          label={t("list.add")}
          onPress={() => navigation.navigate("GoalEditor")}
        />
      }
    >
      <GroupedList
        header={
          activeIds.length === 0 && (
            <EmptyState title={t(`list.${emptyKey}.title`)} message={t(`list.${emptyKey}.message`)}>
              <BrowseIdeasButton kind="goal" onPress={openIdeas} />
            </EmptyState>
          )
        }
        sections={[activeSection, ...reachedSections, ...archivedSections]}
        getRowKey={(goalId) => goalId}
        renderRow={(goalId) => <GoalRow goalId={goalId} />}
      />
    </Screen>
  );
}
