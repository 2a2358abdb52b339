import { type CompletionLog, setCompletion } from "@ringlet/domain/completions/completionLog";
import type { LocalDate } from "@ringlet/domain/dates/localDate";
import { type Habit, habitSchema } from "@ringlet/domain/habits/habitSchema";
import type { Item } from "@ringlet/domain/items/itemSchema";
import { createRecordMap } from "@ringlet/domain/records/recordMap";
import { type Chore, choreSchema } from "@ringlet/domain/recurringItems/choreSchema";
import { type Person, personSchema } from "@ringlet/domain/recurringItems/personSchema";
import { type Room, roomSchema } from "@ringlet/domain/rooms/roomSchema";
import { type RoomTask, roomTaskSchema } from "@ringlet/domain/rooms/roomTaskSchema";
import type { Settings } from "@ringlet/domain/settings/settingsSchema";
import { EMPTY_USER_DATA, type UserData } from "@ringlet/store/userData";

const createdAt = "2026-01-01T09:00:00.000Z";

export function buildHabit(overrides: Partial<Habit> = {}): Habit {
  return habitSchema.parse({
    id: "habit-1",
    kind: "habit",
    createdAt,
    name: "Read",
    period: "week",
    target: 7,
    perDay: 1,
    weekdays: 127,
    order: 0,
    ...overrides,
  });
}

export function buildRoom(overrides: Partial<Room> = {}): Room {
  return roomSchema.parse({
    id: "room-1",
    name: "Kitchen",
    type: "kitchen",
    order: 0,
    ...overrides,
  });
}

export function buildRoomTask(overrides: Partial<RoomTask> = {}): RoomTask {
  return roomTaskSchema.parse({
    id: "task-1",
    kind: "roomTask",
    createdAt,
    roomId: "room-1",
    title: "Mop the floor",
    tier: "essential",
    everyDays: 7,
    enabled: true,
    ...overrides,
  });
}

export function buildChore(overrides: Partial<Chore> = {}): Chore {
  return choreSchema.parse({
    id: "chore-1",
    kind: "chore",
    createdAt,
    title: "Water the plants",
    everyN: 7,
    unit: "day",
    ...overrides,
  });
}

export function buildPerson(overrides: Partial<Person> = {}): Person {
  return personSchema.parse({
    id: "person-1",
    kind: "person",
    createdAt,
    nickname: "Gran",
    everyDays: 7,
    ...overrides,
  });
}

/** `counts` maps item id to date to count. A count of 0 is a day marked missed. */
export function buildCompletions(counts: Record<string, Record<LocalDate, number>>): CompletionLog {
  let log: CompletionLog = {};
  for (const [itemId, countsByDate] of Object.entries(counts)) {
    for (const [date, count] of Object.entries(countsByDate)) {
      const status = count > 0 ? "done" : "missed";
      log = setCompletion(log, itemId, date, { count, status, at: `${date}T12:00:00.000Z` });
    }
  }
  return log;
}

export type UserDataOverrides = Partial<Omit<UserData, "items" | "rooms" | "settings">> & {
  items?: Item[];
  rooms?: Room[];
  settings?: Partial<Settings>;
};

/** Returns the data of a user who has finished onboarding. */
export function buildUserData({
  items = [],
  rooms = [],
  settings,
  ...slices
}: UserDataOverrides = {}): UserData {
  return {
    ...EMPTY_USER_DATA,
    ...slices,
    items: createRecordMap(items),
    rooms: createRecordMap(rooms),
    settings: { ...EMPTY_USER_DATA.settings, onboarded: true, ...settings },
  };
}
