import { buildFinishedSession } from "@ringlet/test/focusBuilders";
import { expect, test } from "vitest";
import { HOUR_MS } from "../dates/localDate";
import { isBreakOffered } from "./breakOffer";

const START = "2027-10-14T09:00";

test.each([
  ["2027-10-14T09:54", true],
  ["2027-10-14T09:55", false],
])("at %s, after a focus session that ended at 09:25, the offer is %s", (now, isExpected) => {
  expect(isBreakOffered(buildFinishedSession(START, 25), Date.parse(now))).toBe(isExpected);
});

test.each([
  ["a break", buildFinishedSession(START, 25, { kind: "break" })],
  ["a session stopped early", buildFinishedSession(START, 25, { plannedDurationMs: HOUR_MS })],
])("no break is offered after %s", (_name, session) => {
  expect(isBreakOffered(session, Date.parse("2027-10-14T09:26"))).toBe(false);
});
