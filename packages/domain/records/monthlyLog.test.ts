import { expect, test } from "vitest";
import { createMonthlyLog, listRecordsInRange, removeRecord, upsertRecord } from "./monthlyLog";

const first = { id: "first", date: "2027-09-30" };
const second = { id: "second", date: "2027-10-01" };
const third = { id: "third", date: "2027-10-02" };
const log = createMonthlyLog([first, second, third]);

test("a record whose date changes moves to the new month", () => {
  const movedRecord = { ...first, date: "2027-10-20" };

  expect(upsertRecord(log, movedRecord)).toEqual({
    "2027-10": { first: movedRecord, second, third },
  });
});

test("removing an unknown id returns the same log", () => {
  expect(removeRecord(log, "unknown")).toBe(log);
});

test("a range includes both of its ends", () => {
  const records = listRecordsInRange(log, { startDate: first.date, endDate: second.date });

  expect(new Set(records)).toEqual(new Set([first, second]));
});
