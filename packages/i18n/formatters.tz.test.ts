import { expect, test } from "vitest";
import { getFormatters } from "./formatters";

function getLocaleFormatters(languageTag: string) {
  return getFormatters({ languageTag, uses24HourClock: null });
}

test.each([
  ["en-GB", "14 March 2027"],
  ["en-US", "March 14, 2027"],
  ["de-DE", "14. März 2027"],
  ["ja-JP", "2027年3月14日"],
])("a date in %s is %s", (languageTag, expected) => {
  expect(getLocaleFormatters(languageTag).formatDate("2027-03-14", "full")).toBe(expected);
});

test("a locale with another default calendar shows the Gregorian year", () => {
  expect(getLocaleFormatters("th-TH").formatDate("2027-01-01", "year")).toContain("2027");
});

test.each([
  ["2027-01-01", "1 Jan"],
  ["2026-12-31", "31 Dec 2026"],
])("in 2027 the short form of %s is %s", (date, expected) => {
  expect(getLocaleFormatters("en-GB").formatShortDate(date, "2027-10-14")).toBe(expected);
});

test.each([
  ["en-US", null, /^12:05\sAM$/],
  ["en-US", true, /^0?0:05$/],
  ["en-GB", null, /^0?0:05$/],
  ["en-GB", false, /^12:05\sam$/],
])("a time in %s with uses24HourClock %s matches %s", (languageTag, uses24HourClock, expected) => {
  expect(getFormatters({ languageTag, uses24HourClock }).formatTime("00:05")).toMatch(expected);
});

test.each([
  ["en-GB", "123,456.5"],
  ["de-DE", "123.456,5"],
  ["en-IN", "1,23,456.5"],
])("a number in %s is %s", (languageTag, expected) => {
  expect(getLocaleFormatters(languageTag).formatNumber(123_456.5)).toBe(expected);
});
