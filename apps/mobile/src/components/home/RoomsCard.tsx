import { useNavigation } from "@react-navigation/native";
import { ROOM_HUE } from "@ringlet/domain/rooms/roomSchema";
import { describeFreshness } from "@ringlet/i18n/describeFreshness";
import { selectOverallFreshness, selectSortedRooms } from "@ringlet/store/rooms/roomSelectors";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { useAppSelector } from "../../hooks/storeHooks";
import { ProgressBar } from "../common/progress/ProgressBar";
import { SectionCard } from "./SectionCard";

export function RoomsCard() {
  const { t } = useTranslation("rooms");
  const navigation = useNavigation();
  const hasRooms = useAppSelector((state) => selectSortedRooms(state).length > 0);
  const freshness = useAppSelector(selectOverallFreshness, shallowEqual);

  return (
    <SectionCard
      section="rooms"
      summary={hasRooms ? describeFreshness(freshness) : t("card.empty")}
      tip={t("card.tip")}
      onPress={() => navigation.navigate("Rooms")}
    >
      {freshness && <ProgressBar progress={freshness.percent / 100} hue={ROOM_HUE} />}
    </SectionCard>
  );
}
