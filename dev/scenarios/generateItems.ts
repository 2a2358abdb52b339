import { itemSchema } from "@ringlet/domain/items/itemSchema";
import { createRecordMap } from "@ringlet/domain/records/recordMap";
import { roomSchema } from "@ringlet/domain/rooms/roomSchema";
import type { UserData } from "@ringlet/store/userData";
import sampleItems from "./sampleItems.json";
import type { ScenarioContext } from "./scenarioContext";

export function generateItems({
  createId,
  getDateTime,
  startDate,
}: ScenarioContext): Partial<UserData> {
  const createdAt = getDateTime(startDate, "09:00");
  const rooms = sampleItems.rooms.map((room, order) => ({ ...room, id: createId(), order }));
  const items = [
    ...sampleItems.habits.map((habit, order) => ({
      kind: "habit",
      period: "week",
      perDay: 1,
      weekdays: 127,
      order,
      ...habit,
    })),
    ...rooms.flatMap((room) =>
      room.tasks.map((task) => ({
        kind: "roomTask",
        roomId: room.id,
        tier: "essential",
        enabled: true,
        ...task,
      })),
    ),
    ...sampleItems.chores.map((chore) => ({ kind: "chore", ...chore })),
    ...sampleItems.people.map((person) => ({ kind: "person", ...person })),
  ];

  return {
    items: createRecordMap(
      items.map((item) => itemSchema.parse({ ...item, id: createId(), createdAt })),
    ),
    rooms: createRecordMap(rooms.map((room) => roomSchema.parse(room))),
  };
}
