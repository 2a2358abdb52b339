import { buildCompletions } from "@ringlet/test/builders";
import { expect, test } from "vitest";
import {
  countDoneDates,
  findLatestDoneDate,
  removeItemCompletions,
  setCompletion,
} from "./completionLog";

const readCounts = { "2027-09-30": 2, "2027-09-02": 1, "2027-08-15": 1, "2027-10-01": 0 };
const walkCounts = { "2027-11-05": 1 };
const log = buildCompletions({ read: readCounts, walk: walkCounts });

test("a change keeps the reference of every other month", () => {
  expect(setCompletion(log, "read", "2027-09-30", null)["2027-08"]).toBe(log["2027-08"]);
});

test("deleting the last Completion of a month removes the month", () => {
  expect(setCompletion(log, "walk", "2027-11-05", null)).toEqual(
    buildCompletions({ read: readCounts }),
  );
});

test("removing an item's Completions keeps those of other items", () => {
  expect(removeItemCompletions(log, "read")).toEqual(buildCompletions({ walk: walkCounts }));
});

test("the latest done date skips missed days", () => {
  expect(findLatestDoneDate(log, "read")).toBe("2027-09-30");
});

test("the number of done dates excludes missed days", () => {
  expect(countDoneDates(log, "read")).toBe(3);
});
