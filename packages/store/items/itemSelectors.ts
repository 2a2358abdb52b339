import { createSelector } from "@reduxjs/toolkit";
import type { CompletableItem, Item } from "@ringlet/domain/items/itemSchema";
import { getItemStatus, type ItemStatus } from "@ringlet/domain/items/itemStatus";
import type { RecordMap } from "@ringlet/domain/records/recordMap";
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

/** Today's status of every completable item, inactive ones included. */
export const selectItemStatuses = createSelector(
  [selectItems, selectCompletions, selectToday],
  (items, completions, today) => {
    const statuses: RecordMap<ItemStatus> = {};
    for (const item of Object.values(items)) {
      if (item.kind !== "goal") statuses[item.id] = getItemStatus(item, completions, today);
    }
    return statuses;
  },
);

export const selectItemStatus = (state: RootState, itemId: string) =>
  selectItemStatuses(state)[itemId];
