import { createSelector } from "@reduxjs/toolkit";
import { sortByOrder } from "@ringlet/domain/records/ordering";
import { getFreshnessSummary } from "@ringlet/domain/rooms/freshness";
import { selectItemOfKind, selectItemStatuses, selectItems } from "../items/itemSelectors";
import type { RootState } from "../storeTypes";

const selectRoomId = (_state: RootState, roomId: string) => roomId;

export const selectRooms = (state: RootState) => state.data.rooms;

export const selectSortedRooms = createSelector([selectRooms], (rooms) =>
  sortByOrder(Object.values(rooms)),
);

export function selectRoom(state: RootState, roomId: string | undefined) {
  return roomId === undefined ? undefined : selectRooms(state)[roomId];
}

/** Returns undefined unless `itemId` names a room task. */
export function selectRoomOfItem(state: RootState, itemId: string) {
  return selectRoom(state, selectItemOfKind(state, "roomTask", itemId)?.roomId);
}

/** Every task of the room, inactive ones included. Most frequent first, whatever the Completions. */
export const selectRoomTasks = createSelector([selectItems, selectRoomId], (items, roomId) =>
  Object.values(items)
    .filter((item) => item.kind === "roomTask")
    .filter((task) => task.roomId === roomId)
    .sort((left, right) => left.everyDays - right.everyDays),
);

const selectIntervalStatuses = createSelector([selectItemStatuses], (statuses) =>
  Object.values(statuses).filter((status) => status.type === "interval"),
);

export const selectRoomFreshness = createSelector(
  [selectIntervalStatuses, selectRoomId],
  (statuses, roomId) =>
    getFreshnessSummary(
      statuses.filter(({ item }) => item.kind === "roomTask" && item.roomId === roomId),
    ),
);

/** Each task has the same weight, so a room with more tasks contributes more. */
export const selectOverallFreshness = createSelector([selectIntervalStatuses], (statuses) =>
  getFreshnessSummary(statuses.filter(({ item }) => item.kind === "roomTask")),
);
