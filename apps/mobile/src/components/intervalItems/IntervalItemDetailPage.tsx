import { getInterval } from "@ringlet/domain/items/intervalSchedule";
import { getItemAppearance } from "@ringlet/domain/items/itemAppearance";
import { describeInterval } from "@ringlet/i18n/describeSchedule";
import { joinDetails } from "@ringlet/i18n/joinDetails";
import { selectItemStatus } from "@ringlet/store/items/itemSelectors";
import { selectRoomOfItem } from "@ringlet/store/rooms/roomSelectors";
import { shallowEqual } from "react-redux";
import { useAppSelector } from "../../hooks/storeHooks";
import type { PageProps } from "../../navigation/routes";
import { ItemDetailScreen } from "../common/items/ItemDetailScreen";
import { ItemHistory } from "../common/items/ItemHistory";
import { DeletedRecordScreen } from "../common/layout/DeletedRecordScreen";
import { DueDateCard } from "./DueDateCard";

/** The detail of a room task, a chore or a person. */
export function IntervalItemDetailPage({ navigation, route }: PageProps<"IntervalItemDetail">) {
  const { itemId } = route.params;
  const status = useAppSelector((state) => selectItemStatus(state, itemId), shallowEqual);
  const room = useAppSelector((state) => selectRoomOfItem(state, itemId));

  if (status?.type !== "interval") return <DeletedRecordScreen />;
  const { item } = status;
  const appearance = getItemAppearance(item, room);

  function handleEdit() {
    if (item.kind === "roomTask") {
      navigation.navigate("RoomTaskEditor", { roomId: item.roomId, itemId });
    } else {
      navigation.navigate(item.kind === "chore" ? "ChoreEditor" : "PersonEditor", { itemId });
    }
  }

  return (
    <ItemDetailScreen
      item={item}
      appearance={appearance}
      subtitle={joinDetails(room?.name, describeInterval(getInterval(item)))}
      onEdit={handleEdit}
    >
      <DueDateCard status={status} hue={appearance.hue} />
      <ItemHistory item={item} hue={appearance.hue} />
    </ItemDetailScreen>
  );
}
