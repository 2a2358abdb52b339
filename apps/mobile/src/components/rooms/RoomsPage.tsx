import { selectSortedRooms } from "@ringlet/store/rooms/roomSelectors";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import type { PageProps } from "../../navigation/routes";
import { Button } from "../common/controls/Button";
import { EmptyState } from "../common/display/EmptyState";
import { Screen } from "../common/layout/Screen";
import { SectionHeading } from "../common/layout/SectionHeading";
import { StackHeader } from "../common/layout/StackHeader";
import { GroupedList } from "../common/lists/GroupedList";
import { OverallFreshnessCard } from "./OverallFreshnessCard";
import { RoomRow } from "./RoomRow";

export function RoomsPage({ navigation }: PageProps<"Rooms">) {
  const { t } = useTranslation("rooms");
  const rooms = useAppSelector(selectSortedRooms);
  const header =
    rooms.length === 0 ? (
      <EmptyState title={t("list.empty.title")} message={t("list.empty.message")} />
    ) : (
      <>
        <OverallFreshnessCard />
        <SectionHeading title={t("list.heading")} />
      </>
    );

  return (
    <Screen
      header={<StackHeader title={t("sections.rooms")} />}
      footer={
        <Button
          icon={Plus}
          label={t("list.add")}
          onPress={() => navigation.navigate("RoomEditor")}
        />
      }
    >
      <GroupedList
        header={header}
        sections={[{ key: "rooms", data: rooms }]}
        getRowKey={(room) => room.id}
        renderRow={(room) => <RoomRow room={room} />}
      />
    </Screen>
  );
}
