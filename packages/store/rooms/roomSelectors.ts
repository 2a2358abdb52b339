import { selectItemOfKind } from "../items/itemSelectors";
import type { RootState } from "../storeTypes";

export const selectRooms = (state: RootState) => state.data.rooms;

/** Returns undefined unless `itemId` names a room task. */
export function selectRoomOfItem(state: RootState, itemId: string) {
  const task = selectItemOfKind(state, "roomTask", itemId);
  return task && selectRooms(state)[task.roomId];
}
