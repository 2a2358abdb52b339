import { getNextOrder } from "@ringlet/domain/records/ordering";
import { type Room, type RoomDraft, roomSchema } from "@ringlet/domain/rooms/roomSchema";
import { staggerTasks } from "@ringlet/domain/rooms/staggerTasks";
import { itemsDeleted } from "../items/itemsSlice";
import { saveItems } from "../items/itemThunks";
import type { AppThunk } from "../storeTypes";
import { refreshToday } from "../today/todayThunks";
import { createChecklistTasks } from "./createChecklistTasks";
import { selectRoom, selectRooms, selectRoomTasks } from "./roomSelectors";
import { roomsDeleted, roomsSaved } from "./roomsSlice";

/** Creates a room with the essential tasks of its type. Returns the id of the new room. */
export function createRoom({ name, type, condition }: RoomDraft): AppThunk<string> {
  return (dispatch, getState, services) => {
    const order = getNextOrder(Object.values(selectRooms(getState())));
    const room = roomSchema.parse({ id: services.createId(), name, type, order });
    const tasks = createChecklistTasks(room, "essential", services);
    const today = dispatch(refreshToday());
    dispatch(roomsSaved([room]));
    dispatch(saveItems(staggerTasks(tasks, condition, today)));
    return room.id;
  };
}

/** A change of `type` leaves the room's tasks unchanged. */
export function updateRoom(roomId: string, { name, type }: Pick<Room, "name" | "type">): AppThunk {
  return (dispatch, getState) => {
    const room = selectRoom(getState(), roomId);
    if (room) dispatch(roomsSaved([roomSchema.parse({ ...room, name, type })]));
  };
}

/** Also deletes the room's tasks and their Completions. */
export function deleteRoom(roomId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(itemsDeleted(selectRoomTasks(getState(), roomId).map(({ id }) => id)));
    dispatch(roomsDeleted([roomId]));
  };
}
