import { DAY_MS, HOUR_MS, MINUTE_MS } from "@ringlet/domain/dates/localDate";
import { getElapsedMs, getRecordedMs } from "@ringlet/domain/focus/focusTiming";
import { createMonthlyLog, listAllRecords } from "@ringlet/domain/records/monthlyLog";
import { buildUserData } from "@ringlet/test/builders";
import { buildRunningSession } from "@ringlet/test/focusBuilders";
import type { LaunchOptions } from "@ringlet/test/launchOptions";
import { openTestStore } from "@ringlet/test/openTestStore";
import { expect, test, vi } from "vitest";
import type { AppStore } from "../openStore";
import { flushUserData } from "../persistence/persistenceThunks";
import { settingsChanged } from "../settings/settingsSlice";
import { userDataReplaced } from "../userData";
import { selectActiveSession, selectRecentFocusDays } from "./focusSelectors";
import { finishSession, pauseSession, resumeSession, startSession } from "./focusThunks";

const advanceMinutes = (minutes: number) => vi.advanceTimersByTimeAsync(minutes * MINUTE_MS);

const listSessions = (store: AppStore) => listAllRecords(store.getState().data.focusSessions);

const listRecordedMinutes = (store: AppStore) =>
  listSessions(store).map((session) => getRecordedMs(session) / MINUTE_MS);

async function startFocus(options?: LaunchOptions) {
  const { store, services } = await openTestStore(options);
  store.dispatch(startSession("focus"));

  async function reopenStore(delayMs: number) {
    await store.dispatch(flushUserData());
    store.close();
    const { storage } = services;
    return (await openTestStore({ now: Date.now() + delayMs, services: { storage } })).store;
  }

  return { store, services, reopenStore };
}

test("a launch 3 hours after the start finds one finished session of 25 minutes", async () => {
  const { reopenStore } = await startFocus();

  const store = await reopenStore(3 * HOUR_MS);

  expect(listRecordedMinutes(store)).toEqual([25]);
});

test.each([
  ["an hour", HOUR_MS],
  ["90 days", 90 * DAY_MS],
])("a session paused at 10 minutes is unchanged at a launch %s later", async (_name, delayMs) => {
  const { store, reopenStore } = await startFocus();
  await advanceMinutes(10);
  store.dispatch(pauseSession());

  const session = selectActiveSession((await reopenStore(delayMs)).getState());

  expect(session?.state).toBe("paused");
  expect(session && getElapsedMs(session, Date.now())).toBe(10 * MINUTE_MS);
});

test("a pause postpones the end by its own duration", async () => {
  const { store } = await startFocus();
  store.dispatch(pauseSession());
  await advanceMinutes(40);
  store.dispatch(resumeSession());

  await vi.advanceTimersByTimeAsync(25 * MINUTE_MS - 1);
  expect(selectActiveSession(store.getState())).not.toBeNull();
  await vi.advanceTimersByTimeAsync(1);

  expect(listRecordedMinutes(store)).toEqual([25]);
});

test("a return to the foreground finishes a session that ended in the background", async () => {
  const { store, services } = await startFocus();

  vi.setSystemTime(Date.now() + HOUR_MS);
  services.lifecycle.emitChange("active");

  expect(listRecordedMinutes(store)).toEqual([25]);
});

test("a session that ends in the foreground plays a haptic effect", async () => {
  const { services } = await startFocus();

  await advanceMinutes(25);

  expect(services.haptics.playedEffects).toEqual(["success"]);
});

test("an imported session whose planned end has passed is finished", async () => {
  const { store } = await openTestStore();
  const focusSessions = createMonthlyLog([buildRunningSession("2027-03-01T09:00")]);

  store.dispatch(userDataReplaced(buildUserData({ focusSessions })));

  expect(listRecordedMinutes(store)).toEqual([25]);
});

test.each([
  [MINUTE_MS - 1, []],
  [MINUTE_MS, [1]],
])("stopping after %i ms records the minutes %j", async (elapsedMs, expectedMinutes) => {
  const { store } = await startFocus();
  await vi.advanceTimersByTimeAsync(elapsedMs);

  store.dispatch(finishSession());

  expect(listRecordedMinutes(store)).toEqual(expectedMinutes);
});

test("stopping during a pause records the time before the pause", async () => {
  const { store } = await startFocus();
  await advanceMinutes(4);
  store.dispatch(pauseSession());
  await advanceMinutes(10);

  store.dispatch(finishSession());

  expect(listRecordedMinutes(store)).toEqual([4]);
});

test("a second start is ignored while a session is active", async () => {
  const { store } = await startFocus();

  store.dispatch(startSession("break"));

  expect(listSessions(store).map(({ kind }) => kind)).toEqual(["focus"]);
});

test("a change of focusMinutes does not affect the running session", async () => {
  const { store } = await startFocus();

  store.dispatch(settingsChanged({ focusMinutes: 5 }));
  await advanceMinutes(25);

  expect(listRecordedMinutes(store)).toEqual([25]);
});

test("a session keeps its elapsed time when the clock is set back during its pause", async () => {
  const { store } = await startFocus();
  await advanceMinutes(10);
  store.dispatch(pauseSession());
  vi.setSystemTime(Date.now() - HOUR_MS);

  store.dispatch(resumeSession());
  await advanceMinutes(15);

  expect(listRecordedMinutes(store)).toEqual([25]);
});

test("a session across midnight counts on its start date", async () => {
  const { store } = await startFocus({ now: "2027-10-31T23:50" });

  await advanceMinutes(25);

  expect(selectRecentFocusDays(store.getState()).slice(-2)).toEqual([
    { date: "2027-10-31", minutes: 25 },
    { date: "2027-11-01", minutes: 0 },
  ]);
});

test("a running session writes nothing to storage", async () => {
  const { services } = await startFocus();
  const multiSet = vi.spyOn(services.storage, "multiSet");
  await advanceMinutes(1);
  expect(multiSet).toHaveBeenCalled();
  multiSet.mockClear();

  await advanceMinutes(23);

  expect(multiSet).not.toHaveBeenCalled();
});
