import { selectActiveHabits, selectArchivedHabits } from "@ringlet/store/habits/habitSelectors";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import type { PageProps } from "../../navigation/routes";
import { Button } from "../common/controls/Button";
import { TextButton } from "../common/controls/TextButton";
import { EmptyState } from "../common/display/EmptyState";
import { ItemRow } from "../common/items/ItemRow";
import { Screen } from "../common/layout/Screen";
import { StackHeader } from "../common/layout/StackHeader";
import { GroupedList } from "../common/lists/GroupedList";
import { useCollapsibleSection } from "../common/lists/useCollapsibleSection";

export function HabitsPage({ navigation }: PageProps<"Habits">) {
  const { t } = useTranslation(["habits", "ideas"]);
  const activeHabits = useAppSelector(selectActiveHabits);
  const archivedHabits = useAppSelector(selectArchivedHabits);
  const archivedSections = useCollapsibleSection(
    "archived",
    t("archivedSection", { count: archivedHabits.length }),
    archivedHabits,
  );
  const reorderButton = activeHabits.length > 1 && (
    <Button
      variant="plain"
      icon={ArrowUpDown}
      label={t("list.reorder")}
      onPress={() => navigation.navigate("HabitOrder")}
    />
  );
  const openIdeas = () => navigation.navigate("IdeaPicker", { kind: "habit" });

  return (
    <Screen
      header={
        <StackHeader
          title={t("sections.habits")}
          action={<TextButton label={t("tabs.Ideas")} onPress={openIdeas} />}
        />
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
        header={
          activeHabits.length === 0 && (
            <EmptyState title={t("list.empty.title")} message={t("list.empty.message")}>
              <Button
                variant="secondary"
                icon={Lightbulb}
                label={t("ideas:browseHabits")}
                onPress={openIdeas}
              />
            </EmptyState>
          )
        }
        sections={[{ key: "active", data: activeHabits }, ...archivedSections]}
        getRowKey={(habit) => habit.id}
        renderRow={(habit) => <ItemRow itemId={habit.id} />}
        footer={reorderButton}
      />
    </Screen>
  );
}
