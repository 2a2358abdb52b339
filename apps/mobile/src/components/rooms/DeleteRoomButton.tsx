import { useNavigation } from "@react-navigation/native";
import type { Room } from "@ringlet/domain/rooms/roomSchema";
import { deleteRoom } from "@ringlet/store/rooms/roomThunks";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../../hooks/storeHooks";
import { Button } from "../common/controls/Button";
import { useConfirm } from "../common/overlays/ConfirmProvider";
import { useShowSnackbar } from "../common/overlays/SnackbarProvider";

/** `taskCount` includes the room's archived and disabled tasks. */
export function DeleteRoomButton({ room, taskCount }: { room: Room; taskCount: number }) {
  const { t } = useTranslation(["rooms", "items"]);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showSnackbar = useShowSnackbar();

  async function handleDelete() {
    const isConfirmed = await confirm({
      title: t("items:delete.title", { name: room.name }),
      message: t("delete.message", { count: taskCount }),
      confirmLabel: t("actions.confirmDelete"),
    });
    if (!isConfirmed) return;
    navigation.goBack();
    dispatch(deleteRoom(room.id));
    showSnackbar({ message: t("items:delete.deleted", { name: room.name }) });
  }

  return <Button variant="danger" icon={Trash} label={t("delete.button")} onPress={handleDelete} />;
}
