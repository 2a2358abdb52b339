import { getPresetSchedule, SCHEDULE_PRESETS } from "@ringlet/domain/habits/habitSchedule";
import { buildHabit } from "@ringlet/test/builders";
import { expect, test } from "vitest";
import { describeInterval, describeSchedule } from "./describeSchedule";
import { getFormatters } from "./formatters";
import { i18n } from "./i18n";

const WEEKEND_MASK = 0b110_0000;

test.each([
  ["Every day, 8 times a day", { target: 56, perDay: 8 }],
  ["Every Mon", { target: 1, weekdays: 0b000_0001 }],
  ["Every Mon, Wed and Fri", { target: 3, weekdays: 0b001_0101 }],
  ["3 times a week, on weekdays", { target: 3, weekdays: 0b001_1111 }],
  ["Twice a week", { target: 2 }],
  ["1 day a week, twice a day", { target: 2, perDay: 2 }],
  ["10 times a week, up to 3 a day", { target: 10, perDay: 3 }],
  ["10 times a week", { target: 10 }],
  ["Once a month, on Sat or Sun", { period: "month", target: 1, weekdays: WEEKEND_MASK }],
  ["40 times a month", { period: "month", target: 40 }],
  ["40 days a quarter, twice a day", { period: "quarter", target: 80, perDay: 2 }],
] as const)("a schedule reads as %s", (expected, schedule) => {
  const formatters = getFormatters({ languageTag: "en-GB", uses24HourClock: null });

  expect(describeSchedule(buildHabit(schedule), formatters)).toBe(expected);
});

test.each(SCHEDULE_PRESETS)("the schedule of the preset %s reads as its label", (preset) => {
  const formatters = getFormatters({ languageTag: "en-GB", uses24HourClock: null });

  expect(describeSchedule(getPresetSchedule(preset, 1), formatters)).toBe(
    i18n.t(`editor.presets.${preset}`, { ns: "habits" }),
  );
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
  ["Every week", { everyN: 7, unit: "day" }],
  ["Every 2 weeks", { everyN: 14, unit: "day" }],
  ["Every 30 days", { everyN: 30, unit: "day" }],
  ["Every 7 months", { everyN: 7, unit: "month" }],
] as const)("an interval reads as %s", (expected, interval) => {
  expect(describeInterval(interval)).toBe(expected);
});
