import { useNavigation } from "@react-navigation/native";
import { getItemAppearance } from "@ringlet/domain/items/itemAppearance";
import { getItemName, getRequiredCount, isItemActive } from "@ringlet/domain/items/itemSchema";
import { describeListStatus, describeTodayStatus } from "@ringlet/i18n/describeItemStatus";
import { selectItemStatus } from "@ringlet/store/items/itemSelectors";
import { selectRoomOfItem } from "@ringlet/store/rooms/roomSelectors";
import { memo } from "react";
import { shallowEqual } from "react-redux";
import { useAppSelector } from "../../../hooks/storeHooks";
import { useFormatters } from "../../../hooks/useFormatters";
import { ITEM_ICONS } from "../../../theme/itemIcons";
import { ListRow } from "../lists/ListRow";
import { CompletionRing } from "../progress/CompletionRing";
import { useItemCompletion } from "./useItemCompletion";

type ItemRowProps = {
  itemId: string;
  /** On Today a row names its room, and keeps its position after it is done. */
  isOnToday?: boolean;
};

/** A habit, room task, chore or person with its ring. It re-renders only when its status changes. */
export const ItemRow = memo(function ItemRow({ itemId, isOnToday = false }: ItemRowProps) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const status = useAppSelector((state) => selectItemStatus(state, itemId), shallowEqual);
  const room = useAppSelector((state) => selectRoomOfItem(state, itemId));
  const { incrementToday, decrementOnDate } = useItemCompletion();

  if (!status) return null;
  const { item } = status;
  const name = getItemName(item);
  const { icon, hue } = getItemAppearance(item, room);
  const isDimmed = status.state === "done" || (isOnToday && status.state === "onTrack");

  return (
    <ListRow
      icon={ITEM_ICONS[icon]}
      hue={hue}
      title={name}
      titleTone={isDimmed ? "textSecondary" : "text"}
      subtitle={
        isOnToday ? describeTodayStatus(status, room) : describeListStatus(status, formatters)
      }
      onPress={() =>
        navigation.navigate(item.kind === "habit" ? "HabitDetail" : "IntervalItemDetail", {
          itemId,
        })
      }
      trailing={
        isItemActive(item) && (
          <CompletionRing
            name={room ? `${name}, ${room.name}` : name}
            hue={hue}
            count={status.count}
            requiredCount={getRequiredCount(item)}
            onPress={() => incrementToday(item, { shouldPin: isOnToday })}
            onUndo={() => decrementOnDate(item, status.date)}
          />
        )
      }
    />
  );
});
