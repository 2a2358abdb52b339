import { listDoneDates } from "@ringlet/domain/completions/completionLog";
import { habitDraftSchema } from "@ringlet/domain/habits/habitSchema";
import { MAX_INTERVAL_LENGTH } from "@ringlet/domain/items/intervalFieldSchemas";
import { choreDraftSchema, intervalUnitSchema } from "@ringlet/domain/recurringItems/choreSchema";
import { roomConditionSchema, roomTypeSchema } from "@ringlet/domain/rooms/roomSchema";
import {
  backdateCompletion,
  decrementCompletion,
  incrementCompletion,
  incrementTodayCompletion,
  markDateMissed,
  setCompletionCount,
} from "@ringlet/store/completions/completionThunks";
import { createHabit, moveHabit, updateHabit } from "@ringlet/store/habits/habitThunks";
import { itemsDeleted } from "@ringlet/store/items/itemsSlice";
import { archiveItem, restoreItem } from "@ringlet/store/items/itemThunks";
import { createChore, createPerson } from "@ringlet/store/recurringItems/recurringItemThunks";
import {
  createRoomTask,
  disableDeepTasks,
  enableDeepTasks,
} from "@ringlet/store/rooms/roomTaskThunks";
import { createRoom, deleteRoom, updateRoom } from "@ringlet/store/rooms/roomThunks";
import type { UserData } from "@ringlet/store/userData";
import fc from "fast-check";
import { habitScheduleArbitrary } from "../arbitraries";
import { defineAction, defineRecordAction } from "./defineAction";
import {
  appearanceArbitraries,
  localTimeArbitrary,
  recentDateArbitrary,
  textArbitrary,
} from "./valueArbitraries";

const listItems = (data: UserData) => Object.values(data.items);
const listHabits = (data: UserData) => listItems(data).filter(({ kind }) => kind === "habit");
const listCompletableItems = (data: UserData) =>
  listItems(data).filter((item) => item.kind !== "goal");
const listDoneCompletions = ({ completions, items }: UserData) =>
  Object.keys(items).flatMap((itemId) =>
    Object.keys(completions)
      .flatMap((month) => listDoneDates(completions, itemId, month))
      .map((date) => ({ itemId, date })),
  );
const listRooms = (data: UserData) => Object.values(data.rooms);

const habitFields = fc.record({
  ...appearanceArbitraries,
  name: textArbitrary,
  cue: fc.option(textArbitrary),
  reminderTime: fc.option(localTimeArbitrary),
});
const habitDraft = fc
  .tuple(habitFields, habitScheduleArbitrary)
  .map(([fields, schedule]) => habitDraftSchema.parse({ ...fields, ...schedule }));

const intervalLength = fc.integer({ min: 1, max: MAX_INTERVAL_LENGTH });

/** Has the fields of a room task, a chore and a person. */
const intervalDraft = fc.record({
  ...appearanceArbitraries,
  title: textArbitrary,
  nickname: textArbitrary,
  everyDays: intervalLength,
  everyN: intervalLength,
  unit: fc.constantFrom(...intervalUnitSchema.options),
  initialDoneDate: fc.option(recentDateArbitrary),
  reminder: fc.boolean(),
});

const roomCondition = fc.constantFrom(...roomConditionSchema.options);
const roomDraft = fc.record({
  name: textArbitrary,
  type: fc.constantFrom(...roomTypeSchema.options),
  condition: roomCondition,
});

export const ITEM_ACTIONS = [
  defineAction("createHabit", [habitDraft], createHabit),
  defineAction("moveHabit", [fc.nat(3), fc.nat(3)], moveHabit),
  defineRecordAction("updateHabit", listHabits, [habitDraft], ({ id }, draft) =>
    updateHabit(id, draft),
  ),
  defineAction("createChore", [intervalDraft], (draft) =>
    createChore(choreDraftSchema.parse(draft)),
  ),
  defineAction("createPerson", [intervalDraft], createPerson),
  defineRecordAction("deleteItem", listItems, [], ({ id }) => itemsDeleted([id])),
  ...[archiveItem, restoreItem].map((createThunk) =>
    defineRecordAction(createThunk.name, listItems, [], ({ id }) => createThunk(id)),
  ),

  defineAction("createRoom", [roomDraft], createRoom),
  defineRecordAction("updateRoom", listRooms, [roomDraft], ({ id }, draft) =>
    updateRoom(id, draft),
  ),
  defineRecordAction("deleteRoom", listRooms, [], ({ id }) => deleteRoom(id)),
  defineRecordAction("createRoomTask", listRooms, [intervalDraft], ({ id }, draft) =>
    createRoomTask(id, draft),
  ),
  defineRecordAction("enableDeepTasks", listRooms, [roomCondition], ({ id }, condition) =>
    enableDeepTasks(id, condition),
  ),
  defineRecordAction("disableDeepTasks", listRooms, [], ({ id }) => disableDeepTasks(id)),

  defineRecordAction(
    "incrementTodayCompletion",
    listCompletableItems,
    [],
    incrementTodayCompletion,
  ),
  defineRecordAction(
    "setCompletionCount",
    listCompletableItems,
    [recentDateArbitrary, fc.nat(20)],
    ({ id }, date, count) => setCompletionCount(id, date, count),
  ),
  ...[decrementCompletion, backdateCompletion].map((createThunk) =>
    defineRecordAction(createThunk.name, listDoneCompletions, [], ({ itemId, date }) =>
      createThunk(itemId, date),
    ),
  ),
  ...[incrementCompletion, markDateMissed].map((createThunk) =>
    defineRecordAction(createThunk.name, listItems, [recentDateArbitrary], ({ id }, date) =>
      createThunk(id, date),
    ),
  ),
];
