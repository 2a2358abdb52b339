import type { Habit } from "@ringlet/domain/habits/habitSchema";
import { selectActiveHabits } from "@ringlet/store/habits/habitSelectors";
import { moveHabit } from "@ringlet/store/habits/habitThunks";
import { useCallback } from "react";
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

function renderHabit({ icon, hue, name }: Habit) {
  return <RowContent icon={ITEM_ICONS[icon]} hue={hue} title={name} />;
}

export function HabitOrderPage({ navigation }: PageProps<"HabitOrder">) {
  const { t } = useTranslation("habits");
  const dispatch = useAppDispatch();
  const habits = useAppSelector(selectActiveHabits);
  const handleMove = useCallback(
    (fromIndex: number, toIndex: number) => dispatch(moveHabit(fromIndex, toIndex)),
    [dispatch],
  );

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
          renderRow={renderHabit}
          onMove={handleMove}
        />
      </EditorContent>
    </Screen>
  );
}
