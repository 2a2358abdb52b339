import {
  type CompletionLog,
  getCompletion,
  getCompletionCount,
} from "@ringlet/domain/completions/completionLog";
import type { LocalDate } from "@ringlet/domain/dates/localDate";
import { getPerDayOn } from "@ringlet/domain/habits/perDayHistory";
import { type CompletableItem, getRequiredCount } from "@ringlet/domain/items/itemSchema";
import {
  markDateMissed,
  replaceCompletion,
  setCompletionCount,
} from "@ringlet/store/completions/completionThunks";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useToday } from "../../../hooks/storeHooks";
import { useCompletionHaptic } from "../../../hooks/useCompletionHaptic";
import { useFormatters } from "../../../hooks/useFormatters";
import type { Action } from "../controls/Button";
import { useShowSnackbar } from "../overlays/SnackbarProvider";

export function useItemHistory(item: CompletableItem, completions: CompletionLog) {
  const { t } = useTranslation("items");
  const { formatShortDate } = useFormatters();
  const dispatch = useAppDispatch();
  const today = useToday();
  const showSnackbar = useShowSnackbar();
  const playHaptic = useCompletionHaptic();
  const [sheetDate, setSheetDate] = useState<LocalDate | null>(null);

  /** Returns the count from which the grid shows `date` as complete. */
  function getRequiredCountOn(date: LocalDate): number {
    return item.kind === "habit" ? Math.min(getPerDayOn(item, date), item.perDay) : 1;
  }

  /** The action restores the Completion that `date` had in this render. */
  function createUndoAction(date: LocalDate): Action {
    const completion = getCompletion(completions, item.id, date);
    return {
      label: t("actions.undo"),
      onPress: () => dispatch(replaceCompletion(item.id, date, completion)),
    };
  }

  function handleMarkMissed(date: LocalDate) {
    setSheetDate(null);
    dispatch(markDateMissed(item.id, date));
    showSnackbar({
      message: t("history.markedMissed", { date: formatShortDate(date, today) }),
      actions: [createUndoAction(date)],
    });
  }

  function clearDate(date: LocalDate) {
    dispatch(setCompletionCount(item.id, date, 0));
    const missedAction = { label: t("history.markMissed"), onPress: () => handleMarkMissed(date) };
    showSnackbar({
      message: t("history.cleared", { date: formatShortDate(date, today) }),
      actions: date < today ? [missedAction, createUndoAction(date)] : [createUndoAction(date)],
    });
  }

  function handleCompleteDate(date: LocalDate) {
    setSheetDate(null);
    dispatch(setCompletionCount(item.id, date, getRequiredCount(item)));
    playHaptic();
  }

  function handlePressDate(date: LocalDate) {
    showSnackbar(null);
    if (getRequiredCount(item) > 1) {
      setSheetDate(date);
    } else if (getCompletionCount(completions, item.id, date) > 0) {
      clearDate(date);
    } else {
      handleCompleteDate(date);
    }
  }

  return {
    sheetDate,
    closeSheet: () => setSheetDate(null),
    getRequiredCountOn,
    handlePressDate,
    handleCompleteDate,
    handleMarkMissed,
  };
}
