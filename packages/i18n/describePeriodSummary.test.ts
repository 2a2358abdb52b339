import { MINUTE_MS } from "@ringlet/domain/dates/localDate";
import { sumSummaries } from "@ringlet/domain/year/periodSummary";
import { expect, test } from "vitest";
import { describePeriodSummary, describeTotal } from "./describePeriodSummary";
import { getFormatters } from "./formatters";

const formatters = getFormatters({ languageTag: "en-GB", uses24HourClock: true });

test("the shared text omits totals of 0", () => {
  const summary = { activeDayCount: 1, totals: { ...sumSummaries([]).totals, habits: 1284 } };

  expect(describePeriodSummary("2027", summary, formatters)).toBe(
    "My 2027 in Ringlet\n1 day with something done\n1,284 habit ticks",
  );
});

test.each([
  [599, "9 h 59 min"],
  [659, "10 h"],
  [72_000, "1,200 h"],
])("%i minutes of focus are described as %s", (minutes, expectedValue) => {
  expect(describeTotal("focus", minutes * MINUTE_MS, formatters).value).toBe(expectedValue);
});
