import type { LocalDate } from "@ringlet/domain/dates/localDate";
import {
  type CompletableItem,
  getItemName,
  getRequiredCount,
} from "@ringlet/domain/items/itemSchema";
import {
  backdateCompletion,
  decrementCompletion,
  incrementTodayCompletion,
} from "@ringlet/store/completions/completionThunks";
import { startTransition } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../../../hooks/storeHooks";
import { useCompletionHaptic } from "../../../hooks/useCompletionHaptic";
import { useShowSnackbar } from "../overlays/SnackbarProvider";

/** Changes an item's count, with the haptic effect and the Undo snackbar. */
export function useItemCompletion() {
  const { t } = useTranslation("items");
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const playHaptic = useCompletionHaptic();

  function decrementOnDate(item: CompletableItem, date: LocalDate) {
    dispatch(decrementCompletion(item.id, date));
    showSnackbar(null);
  }

  function backdateFromDate(item: CompletableItem, date: LocalDate) {
    dispatch(backdateCompletion(item.id, date));
    showSnackbar({ message: t("snackbar.backdated", { name: getItemName(item) }) });
  }

  function incrementToday(item: CompletableItem, options?: { shouldPin: boolean }) {
    const { date, count, wasIncremented, canBackdate } = dispatch(
      incrementTodayCompletion(item, options),
    );
    if (wasIncremented) playHaptic();

    const name = getItemName(item);
    const total = getRequiredCount(item);
    const undoAction = { label: t("actions.undo"), onPress: () => decrementOnDate(item, date) };
    const backdateAction = {
      label: t("snackbar.backdate"),
      onPress: () => backdateFromDate(item, date),
    };
    const message =
      count >= total ? t("snackbar.done", { name }) : t("snackbar.partial", { name, count, total });
    const actions = canBackdate ? [backdateAction, undoAction] : [undoAction];
    // As a transition, the snackbar does not delay the frame that fills the ring.
    startTransition(() => showSnackbar({ message, actions }));
  }

  return { incrementToday, decrementOnDate };
}
