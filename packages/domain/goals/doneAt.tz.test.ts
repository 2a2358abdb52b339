import { buildGoal, buildMilestones } from "@ringlet/test/goalBuilders";
import { describe, expect, test } from "vitest";
import { HOUR_MS, toDateTime, toLocalDate } from "../dates/localDate";
import { filterDoneOnDate, getGoalDoneAt } from "./doneAt";

describe("getGoalDoneAt", () => {
  const doneAt = "2027-10-01T12:00:00.000Z";

  test("is null while a milestone is undone", () => {
    expect(getGoalDoneAt(buildGoal({ doneAt }), buildMilestones([doneAt, null]))).toBeNull();
  });

  test("is the latest instant, whatever the offsets", () => {
    const milestones = buildMilestones([doneAt, "2027-10-01T20:00:00+09:00"]);

    expect(getGoalDoneAt(buildGoal(), milestones)).toBe(doneAt);
  });

  test("is the goal's own value when it has no milestones", () => {
    expect(getGoalDoneAt(buildGoal({ doneAt }), [])).toBe(doneAt);
  });
});

// Clocks change on 2027-03-14 and 2027-11-07 in America/Havana and America/Los_Angeles.
test.each(["2027-10-14", "2027-03-14", "2027-11-07"])(
  "filterDoneOnDate agrees with toLocalDate for each hour around %s",
  (date) => {
    const dateTimes = Array.from({ length: 72 }, (_, index) =>
      toDateTime(Date.parse(date) + (index - 24) * HOUR_MS),
    );

    const milestones = filterDoneOnDate(buildMilestones([null, ...dateTimes]), date);

    expect(milestones.map(({ doneAt }) => doneAt)).toEqual(
      dateTimes.filter((dateTime) => toLocalDate(dateTime) === date),
    );
  },
);
