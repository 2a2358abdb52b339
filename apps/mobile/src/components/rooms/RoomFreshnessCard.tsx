import { ROOM_HUE } from "@ringlet/domain/rooms/roomSchema";
import { describeDueTasks, describeFreshness } from "@ringlet/i18n/describeFreshness";
import { selectRoomFreshness } from "@ringlet/store/rooms/roomSelectors";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { useAppSelector } from "../../hooks/storeHooks";
import { Banner } from "../common/display/Banner";
import { ProgressCard } from "../common/progress/ProgressCard";

export function RoomFreshnessCard({ roomId }: { roomId: string }) {
  const { t } = useTranslation("rooms");
  const freshness = useAppSelector((state) => selectRoomFreshness(state, roomId), shallowEqual);

  if (!freshness) return <Banner message={t("detail.noTasksHint")} />;
  return (
    <ProgressCard
      label={describeFreshness(freshness)}
      value={describeDueTasks(freshness)}
      progress={freshness.percent / 100}
      hue={ROOM_HUE}
    />
  );
}
