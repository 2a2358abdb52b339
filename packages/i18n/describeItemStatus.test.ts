import type { Habit } from "@ringlet/domain/habits/habitSchema";
import { getItemStatus } from "@ringlet/domain/items/itemStatus";
import { buildCompletions, buildHabit } from "@ringlet/test/builders";
import { expect, test } from "vitest";
import { describeTodayStatus } from "./describeItemStatus";

const MONDAY = "2027-10-11";
const TUESDAY = "2027-10-12";

function describeOnTuesday(overrides: Partial<Habit>, countsByDate = {}) {
  const habit = buildHabit(overrides);
  const completions = buildCompletions({ [habit.id]: countsByDate });
  return describeTodayStatus(getItemStatus(habit, completions, TUESDAY), undefined);
}

test("a short cue precedes the progress", () => {
  expect(describeOnTuesday({ cue: "After lunch" })).toBe("After lunch · 0 of 7 this week");
});

test("a long cue replaces the progress", () => {
  expect(describeOnTuesday({ cue: "With meals and breaks" })).toBe("With meals and breaks");
});

test.each([9, 10])("a cue at the length limit has the same subtitle at a count of %i", (count) => {
  const overrides = { cue: "With each meal", perDay: 10, target: 70 };

  expect(describeOnTuesday(overrides, { [TUESDAY]: count })).toBe("With each meal");
});

test("an on-track habit omits its cue", () => {
  const subtitle = describeOnTuesday({ cue: "After lunch", target: 3 }, { [MONDAY]: 1 });

  expect(subtitle).toBe("On track · 1 of 3 this week");
});
