import { buildTracker } from "@ringlet/test/trackerBuilders";
import { expect, test } from "vitest";
import { describeAmount, describeProgress } from "./describeTracker";
import { getFormatters } from "./formatters";

const formatters = getFormatters({ languageTag: "en-GB", uses24HourClock: true });

test.each([
  ["1 page", { unit: "pages" }, 1],
  ["1.5 hours", { unit: "hours" }, 1.5],
  ["7", { unit: "" }, 7],
  ["£1,250.50", { type: "saving", unit: "£" }, 1250.5],
  ["R$12", { type: "saving", unit: "R$" }, 12],
  ["12.50 kr", { type: "payoff", unit: "kr" }, 12.5],
] as const)("describes an amount as %s", (expectedText, overrides, amount) => {
  expect(describeAmount(buildTracker(overrides), amount, formatters)).toBe(expectedText);
});

test.each(["{{value}}", "{{amount}}", "$t(added)", "$&"])("shows the unit %s as typed", (unit) => {
  expect(describeProgress(buildTracker({ unit }), 5, formatters)).toBe(`5 of 300 ${unit} read`);
});

test("keeps a dollar sign before the digits of both amounts", () => {
  const tracker = buildTracker({ type: "saving", unit: "$" });

  expect(describeProgress(tracker, 1, formatters)).toBe("$1 of $300 saved");
});
