import type { RoomCondition } from "@ringlet/domain/rooms/roomSchema";
import type { RoomTaskDraft } from "@ringlet/domain/rooms/roomTaskSchema";
import { staggerTasks } from "@ringlet/domain/rooms/staggerTasks";
import { createItemIdentity, saveItems } from "../items/itemThunks";
import type { AppThunk, RootState } from "../storeTypes";
import { refreshToday } from "../today/todayThunks";
import { createChecklistTasks } from "./createChecklistTasks";
import { selectRoom, selectRoomTasks } from "./roomSelectors";

/** The task is in the essential tier, so `disableDeepTasks` does not affect it. */
export function createRoomTask(roomId: string, draft: RoomTaskDraft): AppThunk {
  return (dispatch, getState, services) => {
    if (!selectRoom(getState(), roomId)) return;
    const task = { ...draft, ...createItemIdentity(services), roomId };
    dispatch(saveItems([{ ...task, kind: "roomTask", tier: "essential", enabled: true }]));
  };
}

/**
 * Enables the room's deep tasks and staggers them by `condition`. The checklist is copied only
 * into a room that has no deep task, so the user's edits and deletions are kept.
 */
export function enableDeepTasks(roomId: string, condition: RoomCondition): AppThunk {
  return (dispatch, getState, services) => {
    const room = selectRoom(getState(), roomId);
    if (!room) return;
    const existingTasks = selectDeepTasks(getState(), roomId);
    const tasks =
      existingTasks.length > 0 ? existingTasks : createChecklistTasks(room, "deep", services);
    const archivedTasks = tasks.filter(({ archived }) => archived);
    const unarchivedTasks = tasks.filter(({ archived }) => !archived);
    const staggeredTasks = staggerTasks(unarchivedTasks, condition, dispatch(refreshToday()));
    dispatch(
      saveItems([...staggeredTasks, ...archivedTasks].map((task) => ({ ...task, enabled: true }))),
    );
  };
}

/** The tasks keep their Completions. */
export function disableDeepTasks(roomId: string): AppThunk {
  return (dispatch, getState) => {
    const tasks = selectDeepTasks(getState(), roomId);
    dispatch(saveItems(tasks.map((task) => ({ ...task, enabled: false }))));
  };
}

function selectDeepTasks(state: RootState, roomId: string) {
  return selectRoomTasks(state, roomId).filter(({ tier }) => tier === "deep");
}
