import { useTranslation } from "react-i18next";
import { useConfirm } from "./ConfirmProvider";

/** Returns a function that asks before all data is deleted, and resolves to the answer. */
export function useConfirmDeleteAllData() {
  const { t } = useTranslation("settings");
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t("deleteAllData.title"),
      message: t("deleteAllData.message"),
      confirmLabel: t("actions.confirmDelete"),
    });
}
