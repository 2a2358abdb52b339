import { useTranslation } from "react-i18next";
import { useConfirm } from "../overlays/ConfirmProvider";

/** Returns a function that asks whether to discard unsaved input, and resolves to the answer. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t("discard.title"),
      message: t("discard.message"),
      confirmLabel: t("discard.confirm"),
      cancelLabel: t("discard.cancel"),
    });
}
