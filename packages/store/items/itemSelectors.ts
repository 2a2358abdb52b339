import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import type { CompletionLog } from "@ringlet/domain/completions/completionLog";
import type { Completion } from "@ringlet/domain/completions/completionSchema";
import { getMonthKey, type LocalDate } from "@ringlet/domain/dates/localDate";
import type { CompletableItem, Item } from "@ringlet/domain/items/itemSchema";
import { getItemStatus, type ItemStatus } from "@ringlet/domain/items/itemStatus";
import { type RecordMap, setOrRemoveEntry } from "@ringlet/domain/records/recordMap";
import { selectCompletions } from "../completions/completionSelectors";
import type { RootState } from "../storeTypes";
import { selectToday } from "../today/todaySlice";

export const selectItems = (state: RootState) => state.data.items;

export const selectItem = (state: RootState, itemId: string) => selectItems(state)[itemId];

/** Returns undefined when `itemId` is undefined, unknown, or names an item of another kind. */
export function selectItemOfKind<Kind extends Item["kind"]>(
  state: RootState,
  kind: Kind,
  itemId: string | undefined,
) {
  const item = itemId === undefined ? undefined : selectItem(state, itemId);
  return item?.kind === kind ? (item as Extract<Item, { kind: Kind }>) : undefined;
}

export function selectCompletableItem(
  state: RootState,
  itemId: string,
): CompletableItem | undefined {
  const item = selectItem(state, itemId);
  return item?.kind === "goal" ? undefined : item;
}

function hasSameMonths(left: CompletionLog, right: CompletionLog): boolean {
  return Object.keys({ ...left, ...right }).every((month) => left[month] === right[month]);
}

/** The log without today's month. It keeps its reference while only that month changes. */
const selectOtherMonths = createSelector(
  [selectCompletions, selectToday],
  (completions, today) => setOrRemoveEntry(completions, getMonthKey(today), null),
  { memoizeOptions: { resultEqualityCheck: hasSameMonths } },
);

/** `monthEntries` are the Completions of `item` in the month of `today`. */
const getMemoizedStatus = weakMapMemoize(
  (
    item: CompletableItem,
    otherMonths: CompletionLog,
    today: LocalDate,
    monthEntries: Record<LocalDate, Completion> = {},
  ) =>
    getItemStatus(
      item,
      { ...otherMonths, [getMonthKey(today)]: { [item.id]: monthEntries } },
      today,
    ),
);

/** Today's status of every completable item, inactive ones included. A new count recomputes one. */
export const selectItemStatuses = createSelector(
  [selectItems, selectCompletions, selectOtherMonths, selectToday],
  (items, completions, otherMonths, today) => {
    const currentMonth = completions[getMonthKey(today)];
    const statuses: RecordMap<ItemStatus> = {};
    for (const item of Object.values(items)) {
      if (item.kind === "goal") continue;
      statuses[item.id] = getMemoizedStatus(item, otherMonths, today, currentMonth?.[item.id]);
    }
    return statuses;
  },
);

export const selectItemStatus = (state: RootState, itemId: string) =>
  selectItemStatuses(state)[itemId];
