import { useNavigation } from "@react-navigation/native";
import { getItemName, type Item } from "@ringlet/domain/items/itemSchema";
import { selectDoneDateCount } from "@ringlet/store/completions/completionSelectors";
import { itemsDeleted } from "@ringlet/store/items/itemsSlice";
import { archiveItem, restoreItem } from "@ringlet/store/items/itemThunks";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "../../../hooks/storeHooks";
import { Button } from "../controls/Button";
import { Grid } from "../layout/Grid";
import { useConfirm } from "../overlays/ConfirmProvider";
import { useShowSnackbar } from "../overlays/SnackbarProvider";

type ItemActionsProps = {
  item: Item;
  /** Says what is deleted with the item. The default names its days of history. */
  deleteMessage?: string;
};

/** The Archive or Restore, and Delete, buttons at the end of an item's detail screen. */
export function ItemActions({ item, deleteMessage }: ItemActionsProps) {
  const { t } = useTranslation("items");
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showSnackbar = useShowSnackbar();
  const doneDateCount = useAppSelector((state) => selectDoneDateCount(state, item.id));
  const name = getItemName(item);

  function handleArchive() {
    dispatch(archiveItem(item.id));
    showSnackbar({ message: t("archive.archived", { name }) });
  }

  function handleRestore() {
    dispatch(restoreItem(item.id));
    showSnackbar({ message: t("archive.restored", { name }) });
  }

  async function handleDelete() {
    const isConfirmed = await confirm({
      title: t("delete.title", { name }),
      message: deleteMessage ?? t("delete.message", { count: doneDateCount }),
      confirmLabel: t("actions.confirmDelete"),
    });
    if (!isConfirmed) return;
    navigation.goBack();
    dispatch(itemsDeleted([item.id]));
    showSnackbar({ message: t("delete.deleted", { name }) });
  }

  return (
    <Grid>
      {item.archived ? (
        <Button
          variant="secondary"
          icon={ArchiveRestore}
          label={t("actions.restore")}
          onPress={handleRestore}
        />
      ) : (
        <Button
          variant="secondary"
          icon={Archive}
          label={t("actions.archive")}
          onPress={handleArchive}
        />
      )}
      <Button variant="danger" icon={Trash} label={t("actions.delete")} onPress={handleDelete} />
    </Grid>
  );
}
