import { idSchema } from "@ringlet/domain/records/fieldSchemas";
import { roomTypeSchema } from "@ringlet/domain/rooms/roomSchema";
import { roomTaskDraftSchema } from "@ringlet/domain/rooms/roomTaskSchema";
import { describe, expect, test } from "vitest";
import { ROOM_CHECKLISTS } from "./roomChecklists";

const entries = Object.values(ROOM_CHECKLISTS).flatMap(({ essential, deep }) => [
  ...essential,
  ...deep,
]);

test("every entry is a valid task", () => {
  const entrySchema = roomTaskDraftSchema.extend({ id: idSchema }).strict();

  expect(entries.filter((entry) => !entrySchema.safeParse(entry).success)).toEqual([]);
});

test.each(["id", "title"] as const)("every %s is unique", (field) => {
  expect(new Set(entries.map((entry) => entry[field])).size).toBe(entries.length);
});

describe.each(roomTypeSchema.options)("the %s checklist", (type) => {
  const { essential, deep } = ROOM_CHECKLISTS[type];

  test("has 5 to 7 essential tasks", () => {
    expect(essential.length).toBeGreaterThanOrEqual(5);
    expect(essential.length).toBeLessThanOrEqual(7);
  });

  test("has 6 to 10 deep tasks", () => {
    expect(deep.length).toBeGreaterThanOrEqual(6);
    expect(deep.length).toBeLessThanOrEqual(10);
  });

  test("repeats every deep task less often than every essential task", () => {
    const maxEssentialInterval = Math.max(...essential.map(({ everyDays }) => everyDays));

    expect(deep.filter(({ everyDays }) => everyDays <= maxEssentialInterval)).toEqual([]);
  });
});
