import { buildHabit } from "@ringlet/test/builders";
import { expect, test } from "vitest";
import { describeInterval, describeSchedule } from "./describeSchedule";
import { getFormatters } from "./formatters";

const WEEKEND_MASK = 0b110_0000;

test.each([
  ["Every day", {}],
  ["Every day, 8 times a day", { target: 56, perDay: 8 }],
  ["Every weekday", { target: 5, weekdays: 0b001_1111 }],
  ["Every Mon", { target: 1, weekdays: 0b000_0001 }],
  ["Every Mon, Wed and Fri", { target: 3, weekdays: 0b001_0101 }],
  ["Once a week", { target: 1 }],
  ["3 days a week", { target: 3 }],
  ["3 days a week, on weekdays", { target: 3, weekdays: 0b001_1111 }],
  ["1 day a week, 2 times a day", { target: 2, perDay: 2 }],
  ["10 times a week, up to 3 a day", { target: 10, perDay: 3 }],
  ["10 times a week", { target: 10 }],
  ["Once a month, on Sat or Sun", { period: "month", target: 1, weekdays: WEEKEND_MASK }],
  ["40 times a month", { period: "month", target: 40 }],
  ["40 days a quarter", { period: "quarter", target: 40 }],
] as const)("a schedule reads as %s", (expected, schedule) => {
  const formatters = getFormatters({ languageTag: "en-GB", uses24HourClock: null });

  expect(describeSchedule(buildHabit(schedule), formatters)).toBe(expected);
});

test.each([
  ["en-US", "Every Sat and Sun"],
  ["fr-FR", "Every sam. and dim."],
  ["ja-JP", "Every 土 and 日"],
])("weekday names follow the locale %s, with Sunday last", (languageTag, expected) => {
  const formatters = getFormatters({ languageTag, uses24HourClock: null });

  expect(describeSchedule(buildHabit({ target: 2, weekdays: WEEKEND_MASK }), formatters)).toBe(
    expected,
  );
});

test.each([
  ["Every day", { everyN: 1, unit: "day" }],
  ["Every 2 weeks", { everyN: 2, unit: "week" }],
] as const)("an interval reads as %s", (expected, interval) => {
  expect(describeInterval(interval)).toBe(expected);
});
