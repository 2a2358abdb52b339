import { localDateArbitrary, timestampArbitrary } from "@ringlet/test/arbitraries";
import fc from "fast-check";
import { expect, test } from "vitest";
import {
  addDays,
  addMonths,
  getDayDifference,
  getWeekdayIndex,
  listDates,
  toDateTime,
  toLocalDate,
  toLocalTime,
  toTimestamp,
} from "./localDate";

const DATES_OF_2027 = listDates({ startDate: "2027-01-01", endDate: "2027-12-31" });

test("the process runs in the time zone that names the test project", ({ task }) => {
  const expectedFormat = new Intl.DateTimeFormat("en", { timeZone: task.file.projectName });

  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(
    expectedFormat.resolvedOptions().timeZone,
  );
});

test("the local date and time of a timestamp match Intl", ({ task }) => {
  // Swedish formats as `YYYY-MM-DD HH:mm`.
  const { format } = new Intl.DateTimeFormat("sv", {
    dateStyle: "short",
    timeStyle: "short",
    timeZone: task.file.projectName,
  });

  fc.assert(
    fc.property(timestampArbitrary, (timestamp) => {
      expect(`${toLocalDate(timestamp)} ${toLocalTime(timestamp)}`).toBe(format(timestamp));
    }),
  );
});

test("an ISO datetime has the same local date as its timestamp", () => {
  fc.assert(
    fc.property(timestampArbitrary, (timestamp) => {
      expect(toLocalDate(toDateTime(timestamp))).toBe(toLocalDate(timestamp));
    }),
  );
});

test.each(["00:00", "02:30", "23:59"])(
  "%s stays on its date through every clock change",
  (time) => {
    expect(DATES_OF_2027.map((date) => toLocalDate(toTimestamp(date, time)))).toEqual(
      DATES_OF_2027,
    );
  },
);

test("getDayDifference is the inverse of addDays", () => {
  fc.assert(
    fc.property(localDateArbitrary, fc.integer({ min: -4000, max: 4000 }), (date, dayCount) => {
      expect(getDayDifference(date, addDays(date, dayCount))).toBe(dayCount);
    }),
  );
});

test("the weekday index counts from Monday", () => {
  const weekdayNames = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];
  const { format } = new Intl.DateTimeFormat("en", { weekday: "short" });

  fc.assert(
    fc.property(localDateArbitrary, (date) => {
      expect(weekdayNames[getWeekdayIndex(date)]).toBe(format(new Date(`${date}T12:00`)));
    }),
  );
});

test.each([
  ["2027-01-31", 1, "2027-02-28"],
  ["2028-01-31", 1, "2028-02-29"],
  ["2028-02-29", 12, "2029-02-28"],
  ["2027-03-31", -1, "2027-02-28"],
])("addMonths(%s, %i) clamps to %s", (date, monthCount, expectedDate) => {
  expect(addMonths(date, monthCount)).toBe(expectedDate);
});
