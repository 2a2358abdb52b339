import { ROOM_CHECKLISTS } from "@ringlet/ideas/roomChecklists";
import { buildCompletions, buildRoom, buildRoomTask } from "@ringlet/test/builders";
import { openTestStore } from "@ringlet/test/openTestStore";
import { expect, test } from "vitest";
import { selectRoomFreshness, selectRoomTasks } from "./roomSelectors";
import { createRoomTask, disableDeepTasks, enableDeepTasks } from "./roomTaskThunks";

const room = buildRoom();
const deepTask = buildRoomTask({ title: "Clean the air fryer", tier: "deep", everyDays: 20 });
const draft = { title: "Oil the chopping board", everyDays: 30, initialDoneDate: null };

test("enabling deep tasks copies the deep checklist", async () => {
  const { store } = await openTestStore({ data: { rooms: [room] } });

  store.dispatch(enableDeepTasks(room.id, "clean"));

  const ideaIds = selectRoomTasks(store.getState(), room.id).map((task) => task.sourceIdeaId);
  expect(ideaIds).toEqual(ROOM_CHECKLISTS.kitchen.deep.map(({ id }) => id));
});

test("disabling deep tasks keeps them and their Completions", async () => {
  const completions = buildCompletions({ [deepTask.id]: { "2027-10-01": 1 } });
  const { store } = await openTestStore({
    data: { rooms: [room], items: [deepTask], completions },
  });

  store.dispatch(disableDeepTasks(room.id));

  expect(selectRoomTasks(store.getState(), room.id)).toEqual([{ ...deepTask, enabled: false }]);
  expect(store.getState().data.completions).toEqual(completions);
});

test("enabling deep tasks again creates no duplicate", async () => {
  const { store } = await openTestStore({ data: { rooms: [room] } });
  store.dispatch(enableDeepTasks(room.id, "clean"));
  const expectedTasks = selectRoomTasks(store.getState(), room.id);
  store.dispatch(disableDeepTasks(room.id));

  store.dispatch(enableDeepTasks(room.id, "clean"));

  expect(selectRoomTasks(store.getState(), room.id)).toEqual(expectedTasks);
});

test("enabling deep tasks again keeps the user's edits and deletions", async () => {
  const items = [{ ...deepTask, enabled: false }];
  const { store } = await openTestStore({ data: { rooms: [room], items } });

  store.dispatch(enableDeepTasks(room.id, "clean"));

  expect(selectRoomTasks(store.getState(), room.id)).toEqual([
    { ...deepTask, initialDoneDate: "2027-10-14" },
  ]);
});

test("three deep tasks are due when they are enabled again years later", async () => {
  const items = ["a", "b", "c", "d", "e"].map((id) => ({
    ...deepTask,
    id,
    enabled: false,
    initialDoneDate: "2025-01-01",
  }));
  const { store } = await openTestStore({ data: { rooms: [room], items } });

  store.dispatch(enableDeepTasks(room.id, "dirty"));

  expect(selectRoomFreshness(store.getState(), room.id)?.dueCount).toBe(3);
});

test("an archived deep task is not one of the tasks that become due", async () => {
  const archivedTask = { ...deepTask, id: "archived", everyDays: 10, archived: true };
  const items = [archivedTask, deepTask].map((task) => ({ ...task, enabled: false }));
  const { store } = await openTestStore({ data: { rooms: [room], items } });

  store.dispatch(enableDeepTasks(room.id, "moderate"));

  expect(selectRoomFreshness(store.getState(), room.id)?.dueCount).toBe(1);
});

test("disabling deep tasks leaves a custom task enabled", async () => {
  const { store } = await openTestStore({ data: { rooms: [room] } });
  store.dispatch(createRoomTask(room.id, draft));

  store.dispatch(disableDeepTasks(room.id));

  expect(selectRoomTasks(store.getState(), room.id)).toMatchObject([{ ...draft, enabled: true }]);
});

test("no task is created for an unknown roomId", async () => {
  const { store } = await openTestStore();

  store.dispatch(createRoomTask("unknown", draft));

  expect(store.getState().data.items).toEqual({});
});
