import { selectRoom } from "@ringlet/store/rooms/roomSelectors";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import type { PageProps } from "../../navigation/routes";
import { Button } from "../common/controls/Button";
import { IconButton } from "../common/controls/IconButton";
import { DeletedRecordScreen } from "../common/layout/DeletedRecordScreen";
import { Screen } from "../common/layout/Screen";
import { StackHeader } from "../common/layout/StackHeader";
import { RoomTaskList } from "./RoomTaskList";

export function RoomDetailPage({ navigation, route }: PageProps<"RoomDetail">) {
  const { t } = useTranslation("rooms");
  const { roomId } = route.params;
  const room = useAppSelector((state) => selectRoom(state, roomId));
  const openRoomEditor = () => navigation.navigate("RoomEditor", { roomId });
  const openTaskEditor = () => navigation.navigate("RoomTaskEditor", { roomId });

  if (!room) return <DeletedRecordScreen />;
  return (
    <Screen
      header={
        <StackHeader
          title={room.name}
          action={<IconButton icon={Pencil} label={t("actions.edit")} onPress={openRoomEditor} />}
        />
      }
      footer={<Button icon={Plus} label={t("detail.addTask")} onPress={openTaskEditor} />}
    >
      <RoomTaskList room={room} />
    </Screen>
  );
}
