import { localDateArbitrary } from "@ringlet/test/arbitraries";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { addDays } from "./localDate";
import { addPeriods, getPeriodRange, listPeriodDates } from "./period";

test.each([
  ["week", "2027-01-02", "2026-12-28", "2027-01-03"],
  ["week", "2027-10-17", "2027-10-11", "2027-10-17"],
  ["month", "2028-02-01", "2028-02-01", "2028-02-29"],
  ["quarter", "2027-03-31", "2027-01-01", "2027-03-31"],
  ["quarter", "2027-10-01", "2027-10-01", "2027-12-31"],
  ["year", "2027-01-01", "2027-01-01", "2027-12-31"],
] as const)("the %s of %s is %s to %s", (period, date, startDate, endDate) => {
  expect(getPeriodRange(period, date)).toEqual({ startDate, endDate });
});

test("2027 has 365 distinct dates and ends on 31 December", () => {
  const dates = listPeriodDates("year", "2027-06-15");

  expect(dates).toHaveLength(365);
  expect(new Set(dates).size).toBe(365);
  expect(dates.at(-1)).toBe("2027-12-31");
});

describe.each(["week", "month", "quarter", "year"] as const)("a %s", (period) => {
  test("contains its date", () => {
    fc.assert(
      fc.property(localDateArbitrary, (date) => {
        expect(listPeriodDates(period, date)).toContain(date);
      }),
    );
  });

  test("has the same range from its first and its last date", () => {
    fc.assert(
      fc.property(localDateArbitrary, (date) => {
        const { startDate, endDate } = getPeriodRange(period, date);
        expect(getPeriodRange(period, startDate)).toEqual(getPeriodRange(period, endDate));
      }),
    );
  });

  test("ends on the day before the next one starts", () => {
    fc.assert(
      fc.property(localDateArbitrary, (date) => {
        const nextRange = getPeriodRange(period, addPeriods(period, date, 1));
        expect(addDays(getPeriodRange(period, date).endDate, 1)).toBe(nextRange.startDate);
      }),
    );
  });
});
