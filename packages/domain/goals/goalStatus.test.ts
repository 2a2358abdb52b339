import { buildGoal, buildMilestones } from "@ringlet/test/goalBuilders";
import { describe, expect, test } from "vitest";
import { getGoalStatus, isGoalDue } from "./goalStatus";

const doneAt = "2027-10-01T12:00:00.000Z";

describe("getGoalStatus", () => {
  test("rounds done milestones over all milestones", () => {
    expect(getGoalStatus(buildGoal(), buildMilestones([doneAt, doneAt, null])).percent).toBe(67);
  });

  test("does not round an unreached goal up to 100", () => {
    const milestones = buildMilestones([...Array(299).fill(doneAt), null]);

    expect(getGoalStatus(buildGoal(), milestones).percent).toBe(99);
  });

  test.each([
    [null, 0],
    [doneAt, 100],
  ])("gives a goal without milestones and doneAt %s the percent %i", (goalDoneAt, expected) => {
    expect(getGoalStatus(buildGoal({ doneAt: goalDoneAt }), []).percent).toBe(expected);
  });

  test("returns the first undone milestone as next, although a later one is done", () => {
    const milestones = buildMilestones([doneAt, null, doneAt, null]);

    expect(getGoalStatus(buildGoal(), milestones).nextMilestone).toBe(milestones[1]);
  });
});

test.each([
  [{ dueDate: "2027-10-13" }, true],
  [{ dueDate: "2027-10-14" }, true],
  [{ dueDate: "2027-10-15" }, false],
  [{ dueDate: null }, false],
  [{ dueDate: "2027-10-14", doneAt }, false],
  [{ dueDate: "2027-10-14", archived: true }, false],
])("isGoalDue on 2027-10-14 for %j is %s", (fields, expected) => {
  expect(isGoalDue(buildGoal(fields), "2027-10-14")).toBe(expected);
});
