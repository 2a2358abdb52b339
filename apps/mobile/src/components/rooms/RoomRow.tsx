import { useNavigation } from "@react-navigation/native";
import { ROOM_HUE, ROOM_ICON_NAMES, type Room } from "@ringlet/domain/rooms/roomSchema";
import { describeDueTasks, describeFreshness } from "@ringlet/i18n/describeFreshness";
import { joinDetails } from "@ringlet/i18n/joinDetails";
import { selectRoomFreshness } from "@ringlet/store/rooms/roomSelectors";
import { shallowEqual } from "react-redux";
import { useAppSelector } from "../../hooks/storeHooks";
import { ITEM_ICONS } from "../../theme/itemIcons";
import { ListRow } from "../common/lists/ListRow";
import { ProgressBar } from "../common/progress/ProgressBar";

export function RoomRow({ room }: { room: Room }) {
  const navigation = useNavigation();
  const freshness = useAppSelector((state) => selectRoomFreshness(state, room.id), shallowEqual);

  return (
    <ListRow
      icon={ITEM_ICONS[ROOM_ICON_NAMES[room.type]]}
      hue={ROOM_HUE}
      title={room.name}
      subtitle={joinDetails(describeFreshness(freshness), freshness && describeDueTasks(freshness))}
      onPress={() => navigation.navigate("RoomDetail", { roomId: room.id })}
    >
      {freshness && <ProgressBar progress={freshness.percent / 100} hue={ROOM_HUE} />}
    </ListRow>
  );
}
