import { buildFast } from "@ringlet/test/fastBuilders";
import { describe, expect, test } from "vitest";
import { createMonthlyLog } from "../records/monthlyLog";
import { getFastIssue } from "./fastDraft";

const now = Date.parse("2027-08-14T10:00");

describe("getFastIssue", () => {
  const storedFast = buildFast("2027-07-28T20:00", "2027-08-03T08:00");
  const openFast = buildFast("2027-08-13T20:00", null);
  const log = createMonthlyLog([storedFast, openFast]);

  test.each([
    ["2027-08-03T08:00", "2027-08-10T08:00", null],
    ["2027-08-03T08:00", "2027-08-10T08:01", "tooLong"],
    ["2027-08-05T08:00", "2027-08-05T08:00", "endNotAfterStart"],
    ["2027-08-05T08:00", "2027-08-04T20:00", "endNotAfterStart"],
    ["2027-08-14T10:01", null, "startInFuture"],
    ["2027-08-14T09:00", "2027-08-14T10:01", "endInFuture"],
    ["2027-08-03T07:59", "2027-08-03T12:00", "overlap"],
    ["2027-07-28T12:00", "2027-07-28T20:01", "overlap"],
    ["2027-08-14T08:00", "2027-08-14T09:00", "overlap"],
    ["2027-08-12T08:00", null, "alreadyOpen"],
    ["2027-08-07T09:59", null, "expired"],
  ])("from %s to %s is %s", (start, end, expectedIssue) => {
    expect(getFastIssue(buildFast(start, end), log, now)).toBe(expectedIssue);
  });

  test("ignores the stored version of an edited fast", () => {
    expect(getFastIssue(storedFast, log, now)).toBeNull();
  });

  test("rejects an open fast that starts before an ended one", () => {
    const laterLog = createMonthlyLog([buildFast("2027-08-13T08:00", "2027-08-13T20:00")]);

    expect(getFastIssue(buildFast("2027-08-08T08:00", null), laterLog, now)).toBe("overlap");
  });
});
