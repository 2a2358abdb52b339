import { ROOM_HUE, ROOM_ICON_NAMES, type Room } from "@ringlet/domain/rooms/roomSchema";
import { describeDueTasks, describeFreshness } from "@ringlet/i18n/describeFreshness";
import { selectRoomFreshness } from "@ringlet/store/rooms/roomSelectors";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { useAppSelector } from "../../hooks/storeHooks";
import { ITEM_ICONS } from "../../theme/itemIcons";
import { Banner } from "../common/display/Banner";
import { DetailHeading } from "../common/display/DetailHeading";
import { ProgressCard } from "../common/progress/ProgressCard";

export function RoomSummary({ room, taskCount }: { room: Room; taskCount: number }) {
  const { t } = useTranslation("rooms");
  const freshness = useAppSelector((state) => selectRoomFreshness(state, room.id), shallowEqual);

  return (
    <>
      <DetailHeading
        icon={ITEM_ICONS[ROOM_ICON_NAMES[room.type]]}
        hue={ROOM_HUE}
        title={room.name}
        subtitle={t("detail.taskCount", { count: taskCount })}
      />
      {freshness ? (
        <ProgressCard
          label={describeFreshness(freshness)}
          value={describeDueTasks(freshness)}
          progress={freshness.percent / 100}
          hue={ROOM_HUE}
        />
      ) : (
        <Banner message={t("detail.noTasksHint")} />
      )}
    </>
  );
}
