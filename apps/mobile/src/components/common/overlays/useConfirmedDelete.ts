import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useConfirm } from "./ConfirmProvider";
import { useShowSnackbar } from "./SnackbarProvider";

type ConfirmedDeleteOptions = {
  name: string;
  /** Says what is deleted with the record. */
  message: string;
  onDelete(): void;
};

/** Returns a handler that asks first, then leaves the record's detail screen and deletes it. */
export function useConfirmedDelete({ name, message, onDelete }: ConfirmedDeleteOptions) {
  const { t } = useTranslation("items");
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showSnackbar = useShowSnackbar();

  return async () => {
    const isConfirmed = await confirm({
      title: t("delete.title", { name }),
      message,
      confirmLabel: t("actions.confirmDelete"),
    });
    if (!isConfirmed) return;
    navigation.goBack();
    onDelete();
    showSnackbar({ message: t("delete.deleted", { name }) });
  };
}
