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
import { useShowSnackbar } from "../overlays/SnackbarProvider";
import { useConfirmedDelete } from "../overlays/useConfirmedDelete";

type ItemActionsProps = {
  item: Item;
  /** Says what is deleted with the item. The default names its days of history. */
  deleteMessage?: string;
};

/** The Archive or Restore, and Delete, buttons at the end of an item's detail screen. */
export function ItemActions({ item, deleteMessage }: ItemActionsProps) {
  const { t } = useTranslation("items");
  const dispatch = useAppDispatch();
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

  const handleDelete = useConfirmedDelete({
    name,
    message: deleteMessage ?? t("delete.message", { count: doneDateCount }),
    onDelete: () => dispatch(itemsDeleted([item.id])),
  });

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
