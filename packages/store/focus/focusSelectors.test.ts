import type { FocusSession } from "@ringlet/domain/focus/focusSessionSchema";
import { createMonthlyLog } from "@ringlet/domain/records/monthlyLog";
import { buildFinishedSession, buildRunningSession } from "@ringlet/test/focusBuilders";
import { openTestStore } from "@ringlet/test/openTestStore";
import { expect, test } from "vitest";
import {
  selectRecentFocusMinutes,
  selectSessionMonths,
  selectTodayFocusMinutes,
} from "./focusSelectors";

async function loadState(sessions: FocusSession[]) {
  const { store } = await openTestStore({ data: { focusSessions: createMonthlyLog(sessions) } });
  return store.getState();
}

test("today's total omits breaks and the running session", async () => {
  const state = await loadState([
    buildFinishedSession("2027-10-14T09:00", 25),
    buildFinishedSession("2027-10-14T09:25", 5, { kind: "break" }),
    buildRunningSession("2027-10-14T09:50"),
  ]);

  expect(selectTodayFocusMinutes(state)).toBe(25);
});

test("the recent total covers today and the six days before it", async () => {
  const state = await loadState([
    buildFinishedSession("2027-10-07T09:00", 40),
    buildFinishedSession("2027-10-08T09:00", 10),
    buildFinishedSession("2027-10-14T09:00", 5),
  ]);

  expect(selectRecentFocusMinutes(state)).toBe(15);
});

test("the history lists finished sessions, newest first", async () => {
  const olderSession = buildFinishedSession("2027-10-13T09:00", 25);
  const newerSession = buildFinishedSession("2027-10-13T15:00", 25);

  const state = await loadState([
    olderSession,
    newerSession,
    buildRunningSession("2027-10-14T09:50"),
  ]);

  expect(selectSessionMonths(state, 1)).toEqual([
    { month: "2027-10", records: [newerSession, olderSession] },
  ]);
});
