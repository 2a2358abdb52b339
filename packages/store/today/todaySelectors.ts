import { createSelector } from "@reduxjs/toolkit";
import { type CompletableItem, isItemActive } from "@ringlet/domain/items/itemSchema";
import { isPending } from "@ringlet/domain/items/itemStatus";
import type { RecordMap } from "@ringlet/domain/records/recordMap";
import type { Room } from "@ringlet/domain/rooms/roomSchema";
import { getDaySummary } from "@ringlet/domain/today/daySummary";
import { getItemGroup, ITEM_GROUPS, type ItemGroup } from "@ringlet/domain/today/itemGroup";
import { selectItemStatuses } from "../items/itemSelectors";
import { selectRooms } from "../rooms/roomSelectors";
import type { RootState } from "../storeTypes";
import { selectPinnedItemIds } from "./todaySlice";

export type TodayFilter = ItemGroup | "all";

function getGroupIndex(item: CompletableItem): number {
  return ITEM_GROUPS.indexOf(getItemGroup(item));
}

/** Independent of Completions, so that a new count never moves a row. */
function getOrderInGroup(item: CompletableItem, rooms: RecordMap<Room>): number {
  if (item.kind === "habit") return item.order;
  return item.kind === "roomTask" ? (rooms[item.roomId]?.order ?? 0) : 0;
}

/** Today's status of the active items that match `filter`. */
export const selectActiveStatuses = createSelector(
  [selectItemStatuses, selectRooms, (_state: RootState, filter: TodayFilter) => filter],
  (statuses, rooms, filter) =>
    Object.values(statuses)
      .filter(
        ({ item }) => isItemActive(item) && (filter === "all" || getItemGroup(item) === filter),
      )
      .sort(
        (left, right) =>
          getGroupIndex(left.item) - getGroupIndex(right.item) ||
          getOrderInGroup(left.item, rooms) - getOrderInGroup(right.item, rooms),
      ),
);

export const selectDaySummary = createSelector([selectActiveStatuses], getDaySummary);

/** The rows of Today: pending items and pinned done items, with habits ahead of their pace last. */
export const selectListedItemIds = createSelector(
  [selectActiveStatuses, selectPinnedItemIds],
  (statuses, pinnedItemIds) =>
    statuses
      .filter(
        (status) =>
          isPending(status) || (status.state === "done" && pinnedItemIds.includes(status.item.id)),
      )
      .sort((left, right) => Number(left.isOptional) - Number(right.isOptional))
      .map(({ item }) => item.id),
);

/** The rows behind "Done today". */
export const selectCollapsedItemIds = createSelector(
  [selectActiveStatuses, selectPinnedItemIds],
  (statuses, pinnedItemIds) =>
    statuses
      .filter(({ state, item }) => state === "done" && !pinnedItemIds.includes(item.id))
      .map(({ item }) => item.id),
);
