import { buildFast } from "@ringlet/test/fastBuilders";
import { expect, test } from "vitest";
import { addDays, type LocalDate, MINUTE_MS, toLocalDate } from "../dates/localDate";
import { createMonthlyLog } from "../records/monthlyLog";
import { listDailyFastMinutes } from "./dailyFastMinutes";
import type { Fast } from "./fastSchema";

const SAMPLE_INTERVAL_MINUTES = 15;

/** Returns the minutes on the three dates from `startDate`. */
function listMinutes(fast: Fast, startDate: LocalDate, now = "2028-01-01T00:00") {
  const range = { startDate, endDate: addDays(startDate, 2) };
  const days = listDailyFastMinutes(createMonthlyLog([fast]), range, Date.parse(now));
  return days.map(({ minutes }) => minutes);
}

/** The reference result: it reads the local date of each sample, and calculates no midnight. */
function sampleDailyMinutes(start: string, end: string): number[] {
  const minutesByDate = new Map<LocalDate, number>();
  const intervalMs = SAMPLE_INTERVAL_MINUTES * MINUTE_MS;
  for (let timestamp = Date.parse(start); timestamp < Date.parse(end); timestamp += intervalMs) {
    const date = toLocalDate(timestamp);
    minutesByDate.set(date, (minutesByDate.get(date) ?? 0) + SAMPLE_INTERVAL_MINUTES);
  }
  return [...minutesByDate.values()];
}

test("a fast is split at local midnight", () => {
  const fast = buildFast("2027-10-11T20:00", "2027-10-12T08:30");

  expect(listMinutes(fast, "2027-10-11")).toEqual([240, 510, 0]);
});

test.each(["2027-03-14", "2027-04-04", "2027-09-26", "2027-10-03", "2027-11-07"])(
  "each minute counts on its local date across a clock change on %s",
  (date) => {
    const start = `${addDays(date, -1)}T20:00`;
    const end = `${addDays(date, 1)}T08:00`;

    const minutes = listMinutes(buildFast(start, end), addDays(date, -1));

    expect(minutes).toEqual(sampleDailyMinutes(start, end));
  },
);

test("a fast that starts in the month before the range counts within the range", () => {
  const fast = buildFast("2027-05-31T12:00", "2027-06-07T02:00");

  expect(listMinutes(fast, "2027-06-07")).toEqual([120, 0, 0]);
});

test("an open fast counts until now", () => {
  const fast = buildFast("2027-10-11T23:00", null);

  expect(listMinutes(fast, "2027-10-11", "2027-10-12T00:30")).toEqual([60, 30, 0]);
});

test("an expired fast counts nothing", () => {
  const fast = buildFast("2027-10-11T23:00", null);

  expect(listMinutes(fast, "2027-10-11", "2027-10-18T23:01")).toEqual([0, 0, 0]);
});
