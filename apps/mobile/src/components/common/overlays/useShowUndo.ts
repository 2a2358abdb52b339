import { useTranslation } from "react-i18next";
import { useShowSnackbar } from "./SnackbarProvider";

/** Returns a function that shows `message` in a snackbar with an Undo button. */
export function useShowUndo({ isNarrow = false } = {}) {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  return (message: string, onUndo: () => void) =>
    showSnackbar({ message, actions: [{ label: t("actions.undo"), onPress: onUndo }], isNarrow });
}
