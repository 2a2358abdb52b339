import { selectActiveHabits, selectArchivedHabits } from "@ringlet/store/habits/habitSelectors";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import type { PageProps } from "../../navigation/routes";
import { Button } from "../common/controls/Button";
import { TextButton } from "../common/controls/TextButton";
import { EmptyState } from "../common/display/EmptyState";
import { BrowseIdeasButton } from "../common/ideas/BrowseIdeasButton";
import { IdeasButton } from "../common/ideas/IdeasButton";
import { ItemRow } from "../common/items/ItemRow";
import { Screen } from "../common/layout/Screen";
import { SectionHeading } from "../common/layout/SectionHeading";
import { StackHeader } from "../common/layout/StackHeader";
import { GroupedList } from "../common/lists/GroupedList";
import { useCollapsibleSection } from "../common/lists/useCollapsibleSection";

export function HabitsPage({ navigation }: PageProps<"Habits">) {
  const { t } = useTranslation("habits");
  const activeHabits = useAppSelector(selectActiveHabits);
  const archivedHabits = useAppSelector(selectArchivedHabits);
  const archivedSections = useCollapsibleSection(
    "archived",
    t("archivedSection", { count: archivedHabits.length }),
    archivedHabits,
  );
  const reorderButton = activeHabits.length > 1 && (
    <TextButton label={t("list.reorder")} onPress={() => navigation.navigate("HabitOrder")} />
  );
  const openIdeas = () => navigation.navigate("IdeaPicker", { kind: "habit" });
  const listHeader =
    activeHabits.length === 0 ? (
      <EmptyState title={t("list.empty.title")} message={t("list.empty.message")}>
        <BrowseIdeasButton kind="habit" onPress={openIdeas} />
      </EmptyState>
    ) : (
      <SectionHeading
        title={t("list.count", { count: activeHabits.length })}
        trailing={reorderButton}
      />
    );

  return (
    <Screen
      header={
        <StackHeader title={t("sections.habits")} action={<IdeasButton onPress={openIdeas} />} />
      }
      footer={
        <Button
          icon={Plus}
          label={t("list.add")}
          onPress={() => navigation.navigate("HabitEditor")}
        />
      }
    >
      <GroupedList
        header={listHeader}
        initialCellCount={11}
        sections={[{ key: "active", data: activeHabits }, ...archivedSections]}
        getRowKey={(habit) => habit.id}
        renderRow={(habit) => <ItemRow itemId={habit.id} />}
      />
    </Screen>
  );
}
