import type { Item } from "@ringlet/domain/items/itemSchema";
import type { PortableData } from "./fileFormat";

export type RecordCounts = ReturnType<typeof countRecords>;

export function countRecords(data: PortableData) {
  const items = Object.values(data.items);
  const countItems = (kind: Item["kind"]) => items.filter((item) => item.kind === kind).length;

  return {
    habits: countItems("habit"),
    completions: countEntries(Object.values(data.completions).flatMap(Object.values<object>)),
    goals: countItems("goal"),
    rooms: Object.keys(data.rooms).length,
    recurringItems: countItems("chore") + countItems("person"),
    focus: countEntries(Object.values(data.focusSessions)),
    wins: countEntries(Object.values(data.wins)),
    trackers: Object.keys(data.trackers).length,
    checkIns: countEntries(Object.values(data.checkIns)),
    fasting: countEntries(Object.values(data.fasts)),
  };
}

function countEntries(maps: object[]): number {
  return maps.reduce((count, map) => count + Object.keys(map).length, 0);
}
