import { useNavigation } from "@react-navigation/native";
import type { Habit } from "@ringlet/domain/habits/habitSchema";
import { getItemName } from "@ringlet/domain/items/itemSchema";
import type { Chore } from "@ringlet/domain/recurringItems/choreSchema";
import { saveItems } from "@ringlet/store/items/itemThunks";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { ITEM_ICONS } from "../../theme/itemIcons";
import { ListRow } from "../common/lists/ListRow";
import { SwitchRow } from "../common/lists/SwitchRow";

/** A chore with its switch, or a habit with its reminder time and a link to its editor. */
export function ItemReminderRow({ item }: { item: Chore | Habit }) {
  const { t } = useTranslation("reminders");
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { formatTime } = useFormatters();
  const content = { title: getItemName(item), icon: ITEM_ICONS[item.icon], hue: item.hue };

  return item.kind === "chore" ? (
    <SwitchRow
      {...content}
      isOn={item.reminder}
      onChange={(reminder) => dispatch(saveItems([{ ...item, reminder }]))}
    />
  ) : (
    <ListRow
      {...content}
      subtitle={item.reminderTime ? formatTime(item.reminderTime) : t("summary.off")}
      onPress={() => navigation.navigate("HabitEditor", { itemId: item.id })}
    />
  );
}
