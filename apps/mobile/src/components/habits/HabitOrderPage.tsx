import { selectActiveHabits } from "@ringlet/store/habits/habitSelectors";
import { moveHabit } from "@ringlet/store/habits/habitThunks";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import type { PageProps } from "../../navigation/routes";
import { ITEM_ICONS } from "../../theme/itemIcons";
import { Button } from "../common/controls/Button";
import { AppText } from "../common/display/AppText";
import { EditorContent } from "../common/layout/EditorContent";
import { Screen } from "../common/layout/Screen";
import { StackHeader } from "../common/layout/StackHeader";
import { RowContent } from "../common/lists/ListRow";
import { SortableList } from "../common/lists/SortableList";

export function HabitOrderPage({ navigation }: PageProps<"HabitOrder">) {
  const { t } = useTranslation("habits");
  const dispatch = useAppDispatch();
  const habits = useAppSelector(selectActiveHabits);

  return (
    <Screen
      header={<StackHeader title={t("list.reorder")} />}
      footer={<Button label={t("actions.done")} onPress={navigation.goBack} />}
    >
      <EditorContent>
        <AppText variant="caption" tone="textSecondary" className="text-center">
          {t("list.reorderHint")}
        </AppText>
        <SortableList
          rows={habits}
          initialRowCount={9}
          getRowKey={(habit) => habit.id}
          getRowName={(habit) => habit.name}
          renderRow={(habit) => (
            <RowContent icon={ITEM_ICONS[habit.icon]} hue={habit.hue} title={habit.name} />
          )}
          onMove={(fromIndex, toIndex) => dispatch(moveHabit(fromIndex, toIndex))}
        />
      </EditorContent>
    </Screen>
  );
}
