import { getCompletionCount } from "@ringlet/domain/completions/completionLog";
import type { Completion } from "@ringlet/domain/completions/completionSchema";
import { addDays, type LocalDate, toDateTime } from "@ringlet/domain/dates/localDate";
import { type CompletableItem, getRequiredCount } from "@ringlet/domain/items/itemSchema";
import { canBackdateCompletion } from "@ringlet/domain/today/backdating";
import { selectCompletableItem, selectItemStatus } from "../items/itemSelectors";
import type { AppThunk } from "../storeTypes";
import { itemPinned } from "../today/todaySlice";
import { refreshToday } from "../today/todayThunks";
import { selectCompletions } from "./completionSelectors";
import { completionChanged } from "./completionsSlice";

/** Does nothing when the item no longer exists, as when Undo is pressed after its deletion. */
export function replaceCompletion(
  itemId: string,
  date: LocalDate,
  completion: Completion | null,
): AppThunk {
  return (dispatch, getState) => {
    if (selectCompletableItem(getState(), itemId))
      dispatch(completionChanged({ itemId, date, completion }));
  };
}

/** A `count` of 0 deletes the Completion. */
export function setCompletionCount(itemId: string, date: LocalDate, count: number): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const at = toDateTime(clock.getTimestamp());
    dispatch(replaceCompletion(itemId, date, count > 0 ? { count, status: "done", at } : null));
  };
}

/** Adds 1, up to the item's required count. Returns whether the count changed. */
export function incrementCompletion(itemId: string, date: LocalDate): AppThunk<boolean> {
  return (dispatch, getState) => {
    const item = selectCompletableItem(getState(), itemId);
    const count = getCompletionCount(selectCompletions(getState()), itemId, date);
    if (!item || count >= getRequiredCount(item)) return false;
    dispatch(setCompletionCount(itemId, date, count + 1));
    return true;
  };
}

type IncrementResult = {
  date: LocalDate;
  count: number;
  wasIncremented: boolean;
  canBackdate: boolean;
};

/**
 * Reads the date from the clock, so a press just after midnight counts for the new date. With
 * `shouldPin`, a pending item keeps its position on Today after it is done.
 */
export function incrementTodayCompletion(
  item: CompletableItem,
  { shouldPin = false } = {},
): AppThunk<IncrementResult> {
  return (dispatch, getState, { clock }) => {
    const date = dispatch(refreshToday());
    if (shouldPin && selectItemStatus(getState(), item.id)?.state !== "done")
      dispatch(itemPinned(item.id));
    const wasIncremented = dispatch(incrementCompletion(item.id, date));
    const completions = selectCompletions(getState());
    const count = getCompletionCount(completions, item.id, date);
    const canBackdate = canBackdateCompletion(item, completions, clock.getTimestamp());
    return { date, count, wasIncremented, canBackdate };
  };
}

/** Subtracts 1 from the count as it is shown, which is at most the item's required count. */
export function decrementCompletion(itemId: string, date: LocalDate): AppThunk {
  return (dispatch, getState) => {
    const item = selectCompletableItem(getState(), itemId);
    const count = getCompletionCount(selectCompletions(getState()), itemId, date);
    if (!item || count === 0) return;
    dispatch(setCompletionCount(itemId, date, Math.min(count, getRequiredCount(item)) - 1));
  };
}

/** Moves one count from `date` to the previous date, unless that has the required count. */
export function backdateCompletion(itemId: string, date: LocalDate): AppThunk {
  return (dispatch, getState) => {
    if (getCompletionCount(selectCompletions(getState()), itemId, date) === 0) return;
    const wasIncremented = dispatch(incrementCompletion(itemId, addDays(date, -1)));
    if (wasIncremented) dispatch(decrementCompletion(itemId, date));
  };
}

/** Does nothing unless `date` is in the past. */
export function markDateMissed(itemId: string, date: LocalDate): AppThunk {
  return (dispatch, _getState, { clock }) => {
    if (date >= dispatch(refreshToday())) return;
    const at = toDateTime(clock.getTimestamp());
    dispatch(replaceCompletion(itemId, date, { count: 0, status: "missed", at }));
  };
}
