import { getCompletion, getCompletionCount } from "@ringlet/domain/completions/completionLog";
import { addDays, type LocalDate } from "@ringlet/domain/dates/localDate";
import {
  type CompletableItem,
  getItemName,
  getRequiredCount,
} from "@ringlet/domain/items/itemSchema";
import { i18n } from "@ringlet/i18n/i18n";
import { truncateName } from "@ringlet/i18n/truncateName";
import { selectCompletions } from "@ringlet/store/completions/completionSelectors";
import {
  backdateCompletion,
  decrementCompletion,
  incrementTodayCompletion,
  replaceCompletion,
} from "@ringlet/store/completions/completionThunks";
import { startTransition } from "react";
import { useAppDispatch, useAppStore } from "../../../hooks/storeHooks";
import { useCompletionHaptic } from "../../../hooks/useCompletionHaptic";
import { useShowSnackbar } from "../overlays/SnackbarProvider";

const t = i18n.getFixedT(null, "items");

/** Changes an item's count, with the haptic effect and the Undo snackbar. */
export function useItemCompletion() {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const showSnackbar = useShowSnackbar();
  const playHaptic = useCompletionHaptic();

  function decrementOnDate(item: CompletableItem, date: LocalDate) {
    dispatch(decrementCompletion(item.id, date));
    showSnackbar(null);
  }

  function backdateFromDate(item: CompletableItem, date: LocalDate) {
    const yesterday = addDays(date, -1);
    const previousLog = selectCompletions(store.getState());
    dispatch(backdateCompletion(item.id, date));

    function undoBackdate() {
      for (const changedDate of [yesterday, date]) {
        const completion = getCompletion(previousLog, item.id, changedDate);
        dispatch(replaceCompletion(item.id, changedDate, completion));
      }
    }

    const name = truncateName(getItemName(item));
    const total = getRequiredCount(item);
    const count = getCompletionCount(selectCompletions(store.getState()), item.id, yesterday);
    showSnackbar({
      message:
        total > 1
          ? t("snackbar.backdatedCount", { name, count, total })
          : t("snackbar.backdated", { name }),
      actions: [{ label: t("actions.undo"), onPress: undoBackdate }],
      isNarrow: true,
    });
  }

  function incrementToday(item: CompletableItem, options?: { shouldPin: boolean }) {
    const { date, count, wasIncremented, canBackdate } = dispatch(
      incrementTodayCompletion(item, options),
    );
    if (wasIncremented) playHaptic();

    const name = truncateName(getItemName(item));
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
    startTransition(() => showSnackbar({ message, actions, isNarrow: true }));
  }

  return { incrementToday, decrementOnDate };
}
