import type { Room } from "@ringlet/domain/rooms/roomSchema";
import { deleteRoom } from "@ringlet/store/rooms/roomThunks";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../../hooks/storeHooks";
import { Button } from "../common/controls/Button";
import { useConfirmedDelete } from "../common/overlays/useConfirmedDelete";

/** `taskCount` includes the room's archived and disabled tasks. */
export function DeleteRoomButton({ room, taskCount }: { room: Room; taskCount: number }) {
  const { t } = useTranslation("rooms");
  const dispatch = useAppDispatch();
  const handleDelete = useConfirmedDelete({
    name: room.name,
    message: t("delete.message", { count: taskCount }),
    onDelete: () => dispatch(deleteRoom(room.id)),
  });

  return <Button variant="danger" icon={Trash} label={t("delete.button")} onPress={handleDelete} />;
}
