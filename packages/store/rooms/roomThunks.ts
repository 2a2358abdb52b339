import { getNextOrder } from "@ringlet/domain/records/ordering";
import { type RoomDraft, roomSchema } from "@ringlet/domain/rooms/roomSchema";
import { staggerTasks } from "@ringlet/domain/rooms/staggerTasks";
import { saveItems } from "../items/itemThunks";
import type { AppThunk } from "../storeTypes";
import { refreshToday } from "../today/todayThunks";
import { createChecklistTasks } from "./createChecklistTasks";
import { selectRooms } from "./roomSelectors";
import { roomsSaved } from "./roomsSlice";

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
