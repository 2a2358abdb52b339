import { buildFinishedSession } from "@ringlet/test/focusBuilders";
import { expect, test } from "vitest";
import { applySessionDraft, createSessionDraft } from "./sessionDraft";

test("an unchanged draft keeps the seconds of the start and the duration", () => {
  const session = buildFinishedSession("2027-10-13T09:00:20", 3.5);

  expect(applySessionDraft(session, createSessionDraft(session))).toEqual(session);
});

test("an unchanged draft keeps a date that was recorded in another time zone", () => {
  const session = buildFinishedSession("2027-10-13T23:00", 25, { date: "2027-10-14" });

  expect(applySessionDraft(session, createSessionDraft(session))).toEqual(session);
});

test("an applied draft reads back the same, also beyond the planned duration", () => {
  const session = buildFinishedSession("2027-10-13T09:00", 25);
  const draft = { date: "2027-09-30", startTime: "23:45", minutes: 60 };

  expect(createSessionDraft(applySessionDraft(session, draft))).toEqual(draft);
});
