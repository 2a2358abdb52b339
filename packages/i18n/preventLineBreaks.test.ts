import { toDateTime, toTimestamp } from "@ringlet/domain/dates/localDate";
import { expect, test } from "vitest";
import { describeDateRange } from "./describeDateRange";
import { describeFastRange } from "./describeFast";
import { getFormatters } from "./formatters";

const formatters = getFormatters({ languageTag: "en-GB", uses24HourClock: true });

test("each date of a date range has only no-break spaces", () => {
  const range = { startDate: "2026-12-28", endDate: "2027-01-03" };

  expect(describeDateRange(range, "2027-10-14", formatters)).toBe(
    "28\u00a0Dec\u00a02026 – 3\u00a0Jan",
  );
});

test("each date of a fast has only no-break spaces", () => {
  const startAt = toDateTime(toTimestamp("2027-10-03", "20:15"));
  const endAt = toDateTime(toTimestamp("2027-10-04", "10:00"));
  const fast = { id: "fast-1", date: "2027-10-03", startAt, endAt };

  expect(describeFastRange(fast, formatters)).toBe("3\u00a0Oct, 20:15 – 4\u00a0Oct, 10:00");
});
