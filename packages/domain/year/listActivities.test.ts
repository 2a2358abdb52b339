import { buildCompletions, buildHabit } from "@ringlet/test/builders";
import { buildFinishedSession } from "@ringlet/test/focusBuilders";
import { describe, expect, test } from "vitest";
import { MINUTE_MS } from "../dates/localDate";
import type { FocusSession } from "../focus/focusSessionSchema";
import { createRecordMap } from "../records/recordMap";
import { trackerSchema } from "../trackers/trackerSchema";
import {
  listCompletionActivities,
  listFocusActivities,
  listTrackerActivities,
} from "./listActivities";

const date = "2027-10-05";

describe("listCompletionActivities", () => {
  function listHabitActivities(count: number, habit = buildHabit()) {
    const completions = buildCompletions({ [habit.id]: { [date]: count } });
    return listCompletionActivities(createRecordMap([habit]), completions["2027-10"]);
  }

  test("a count of 8 is one activity with an amount of 8", () => {
    expect(listHabitActivities(8)).toMatchObject([{ category: "habits", date, amount: 8 }]);
  });

  test("omits a missed day", () => {
    expect(listHabitActivities(0)).toEqual([]);
  });

  test("includes an archived item", () => {
    expect(listHabitActivities(1, buildHabit({ archived: true }))).toHaveLength(1);
  });
});

describe("listFocusActivities", () => {
  const session = buildFinishedSession(`${date}T10:00`, 20, { pausedMs: 5 * MINUTE_MS });

  test("excludes paused time", () => {
    expect(listFocusActivities(createRecordMap([session]))).toMatchObject([
      { amount: 15 * MINUTE_MS },
    ]);
  });

  test.each<[string, Partial<FocusSession>]>([
    ["a break", { kind: "break" }],
    ["a running session", { state: "running", endAt: null }],
  ])("omits %s", (_description, overrides) => {
    expect(listFocusActivities(createRecordMap([{ ...session, ...overrides }]))).toEqual([]);
  });
});

describe("listTrackerActivities", () => {
  function listStepActivities(deltas: number[]) {
    const tracker = trackerSchema.parse({
      id: "tracker-1",
      type: "saving",
      name: "Bike",
      unit: "",
    });
    const stepFields = { trackerId: tracker.id, date, at: `${date}T10:00:00.000Z` };
    const steps = deltas.map((delta, index) => ({ ...stepFields, id: `step-${index}`, delta }));
    return listTrackerActivities(createRecordMap([tracker]), createRecordMap(steps));
  }

  test("merges the steps of one day, with an exact sum", () => {
    expect(listStepActivities([0.1, 0.2])).toMatchObject([{ amount: 1, delta: 0.3 }]);
  });

  test("omits a day whose steps cancel out", () => {
    expect(listStepActivities([1, -1])).toEqual([]);
  });
});
