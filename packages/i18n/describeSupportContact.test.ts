import type { ContactChannel, SupportContact } from "@ringlet/domain/support/supportContactSchema";
import { expect, test } from "vitest";
import { describeContactChannel, describeSupportContact } from "./describeSupportContact";
import { getFormatters } from "./formatters";

const formatters = getFormatters({ languageTag: "en-GB", uses24HourClock: true });

test.each<[Partial<SupportContact>, string]>([
  [{}, "For young people"],
  [{ ages: { max: 18 } }, "For young people · Ages up to 18"],
  [{ ages: { min: 5, max: 25 } }, "For young people · Ages 5 to 25"],
  [{ hours: { type: "always" } }, "For young people · Open day and night"],
  [
    { hours: { type: "daily", opensAt: "11:00", closesAt: "21:00" } },
    "For young people · Every day, 11:00 to 21:00",
  ],
])("a youth line with %j is described as %s", (details, expectedText) => {
  expect(describeSupportContact({ kind: "youth", channels: [], ...details }, formatters)).toBe(
    expectedText,
  );
});

test.each<[ContactChannel, string]>([
  [{ type: "call", address: "190", service: "police" }, "Call 190 · Police"],
  [{ type: "call", address: "0120-279-226", area: "Iwate" }, "Call 0120-279-226 · Iwate"],
  [{ type: "sms", address: "20121", keyword: "VOICE" }, "Text VOICE to 20121"],
])("the channel %j is described as %s", (channel, expectedText) => {
  expect(describeContactChannel(channel)).toBe(expectedText);
});
