import { roomTypeSchema } from "@ringlet/domain/rooms/roomSchema";
import { ROOM_CHECKLISTS } from "@ringlet/ideas/roomChecklists";
import { buildCompletions, buildRoom, buildRoomTask } from "@ringlet/test/builders";
import { openTestStore } from "@ringlet/test/openTestStore";
import { expect, test } from "vitest";
import { ZodError } from "zod";
import { selectRoomFreshness, selectRoomTasks, selectSortedRooms } from "./roomSelectors";
import { createRoom, deleteRoom, updateRoom } from "./roomThunks";

const draft = { name: "Upstairs", type: "bathroom", condition: "dirty" } as const;

test.each(roomTypeSchema.options)("a new %s has the essential tasks of its type", async (type) => {
  const { store } = await openTestStore();

  const roomId = store.dispatch(createRoom({ ...draft, type }));

  const titles = selectRoomTasks(store.getState(), roomId).map(({ title }) => title);
  expect(titles).toEqual(ROOM_CHECKLISTS[type].essential.map(({ title }) => title));
});

test("a new clean room is 100% fresh", async () => {
  const { store } = await openTestStore();

  const roomId = store.dispatch(createRoom({ ...draft, condition: "clean" }));

  expect(selectRoomFreshness(store.getState(), roomId)).toEqual({ percent: 100, dueCount: 0 });
});

test("a new room has no Completion", async () => {
  const { store } = await openTestStore();

  store.dispatch(createRoom({ ...draft, condition: "clean" }));

  expect(store.getState().data.completions).toEqual({});
});

test("a new room is listed last", async () => {
  const { store } = await openTestStore({ data: { rooms: [buildRoom({ order: 4 })] } });

  store.dispatch(createRoom(draft));

  expect(selectSortedRooms(store.getState()).map(({ name }) => name)).toEqual([
    "Kitchen",
    "Upstairs",
  ]);
});

test("an invalid name saves neither the room nor its tasks", async () => {
  const { store } = await openTestStore();
  const initialData = store.getState().data;

  expect(() => store.dispatch(createRoom({ ...draft, name: " " }))).toThrow(ZodError);

  expect(store.getState().data).toBe(initialData);
});

test("a change of type leaves the tasks unchanged", async () => {
  const task = buildRoomTask();
  const { store } = await openTestStore({ data: { rooms: [buildRoom()], items: [task] } });

  store.dispatch(updateRoom(task.roomId, { name: "Utility", type: "laundry" }));

  expect(selectRoomTasks(store.getState(), task.roomId)).toEqual([task]);
});

test("deleting a room deletes only its own tasks and Completions", async () => {
  const otherRoom = buildRoom({ id: "room-2" });
  const otherTask = buildRoomTask({ id: "other", roomId: otherRoom.id });
  const disabledTask = buildRoomTask({ id: "disabled", tier: "deep", enabled: false });
  const counts = { "2027-10-01": 1 };
  const { store } = await openTestStore({
    data: {
      rooms: [buildRoom(), otherRoom],
      items: [buildRoomTask({ archived: true }), disabledTask, otherTask],
      completions: buildCompletions({ disabled: counts, other: counts }),
    },
  });

  store.dispatch(deleteRoom("room-1"));

  const { rooms, items, completions } = store.getState().data;
  expect(Object.values(rooms)).toEqual([otherRoom]);
  expect(Object.values(items)).toEqual([otherTask]);
  expect(completions).toEqual(buildCompletions({ other: counts }));
});
