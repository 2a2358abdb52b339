import { buildHabit } from "@ringlet/test/builders";
import type { LaunchOptions } from "@ringlet/test/launchOptions";
import { TODAY } from "@ringlet/test/launchOptions";
import { openTestStore } from "@ringlet/test/openTestStore";
import { buildReminderSettings, listOccurrences } from "@ringlet/test/reminderBuilders";
import { buildIncrementAction } from "@ringlet/test/widgetBuilders";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { decrementCompletion, incrementCompletion } from "../completions/completionThunks";
import { pauseSession, startSession } from "../focus/focusThunks";
import { itemsDeleted } from "../items/itemsSlice";
import { archiveItem } from "../items/itemThunks";
import { EMPTY_USER_DATA, userDataReplaced } from "../userData";
import { RECONCILE_DEBOUNCE_MS } from "./reminderListeners";

const habit = buildHabit({ reminderTime: "18:00" });

const advancePastDebounce = () => vi.advanceTimersByTimeAsync(RECONCILE_DEBOUNCE_MS);
const flushPromises = () => vi.advanceTimersByTimeAsync(0);

async function openReconciledStore(options: LaunchOptions = { data: { items: [habit] } }) {
  const { store, services } = await openTestStore(options);
  const { lifecycle, reminders, widgetBridge } = services;
  await advancePastDebounce();
  const listUpcomingOccurrences = (endDate = "2027-10-15") =>
    listOccurrences(reminders.pendingTriggers.values(), endDate);
  return { store, lifecycle, reminders, widgetBridge, listUpcomingOccurrences };
}

test("a launch schedules the stored reminders", async () => {
  const { listUpcomingOccurrences } = await openReconciledStore();

  expect(listUpcomingOccurrences()).toEqual(["2027-10-14 18:00", "2027-10-15 18:00"]);
});

test("an archived habit has no reminder", async () => {
  const { store, reminders } = await openReconciledStore();

  store.dispatch(archiveItem(habit.id));
  await advancePastDebounce();

  expect(reminders.pendingTriggers.size).toBe(0);
});

test("a deleted habit has no reminder", async () => {
  const { store, reminders } = await openReconciledStore();

  store.dispatch(itemsDeleted([habit.id]));
  await advancePastDebounce();

  expect(reminders.pendingTriggers.size).toBe(0);
});

test("a habit that is done today has no reminder today", async () => {
  const { store, listUpcomingOccurrences } = await openReconciledStore();

  store.dispatch(incrementCompletion(habit.id, TODAY));
  await advancePastDebounce();

  expect(listUpcomingOccurrences()).toEqual(["2027-10-15 18:00"]);
});

test("a run in the background includes a widget action that is still queued", async () => {
  const { lifecycle, widgetBridge, listUpcomingOccurrences } = await openReconciledStore();

  widgetBridge.enqueueAction(buildIncrementAction());
  lifecycle.emitChange("background");
  await flushPromises();

  expect(listUpcomingOccurrences()).toEqual(["2027-10-15 18:00"]);
});

test("a completion that is undone within the debounce makes no scheduler call", async () => {
  const { store, reminders } = await openReconciledStore();
  const callCount = reminders.calls.length;

  store.dispatch(incrementCompletion(habit.id, TODAY));
  await vi.advanceTimersByTimeAsync(RECONCILE_DEBOUNCE_MS - 1);
  store.dispatch(decrementCompletion(habit.id, TODAY));
  await advancePastDebounce();

  expect(reminders.calls).toHaveLength(callCount);
});

test.each(["inactive", "background"] as const)(
  "a debounced change is applied at once when the app becomes %s",
  async (lifecycleState) => {
    const { store, lifecycle, listUpcomingOccurrences } = await openReconciledStore();

    store.dispatch(incrementCompletion(habit.id, TODAY));
    lifecycle.emitChange(lifecycleState);
    await flushPromises();

    expect(listUpcomingOccurrences()).toEqual(["2027-10-15 18:00"]);
  },
);

test("a failed call is retried on the return to the foreground", async () => {
  const { store, lifecycle, reminders, listUpcomingOccurrences } = await openReconciledStore();
  vi.spyOn(reminders, "schedule").mockRejectedValueOnce(new Error("Scheduling failed"));
  store.dispatch(incrementCompletion(habit.id, TODAY));
  await advancePastDebounce();
  expect(listUpcomingOccurrences("2027-10-16")).toEqual(["2027-10-16 18:00"]);

  lifecycle.emitChange("active");
  await flushPromises();

  expect(listUpcomingOccurrences("2027-10-16")).toEqual(["2027-10-15 18:00", "2027-10-16 18:00"]);
});

test("pausing a focus session cancels its reminder", async () => {
  const settings = { reminders: buildReminderSettings({ isFocusEndOn: true }) };
  const { store, listUpcomingOccurrences } = await openReconciledStore({ data: { settings } });
  store.dispatch(startSession("focus"));
  await advancePastDebounce();
  expect(listUpcomingOccurrences()).toEqual(["2027-10-14 10:25"]);

  store.dispatch(pauseSession());
  await advancePastDebounce();

  expect(listUpcomingOccurrences()).toEqual([]);
});

test("replacing the data with empty data cancels every reminder at once", async () => {
  const { store, reminders } = await openReconciledStore();

  store.dispatch(userDataReplaced(EMPTY_USER_DATA));
  await flushPromises();

  expect(reminders.pendingTriggers.size).toBe(0);
});

describe("after a time zone change", () => {
  function setTimeZone(timeZone: string) {
    vi.stubEnv("TZ", timeZone);
    onTestFinished(() => void vi.unstubAllEnvs());
  }

  test("a dated trigger keeps its local time", async () => {
    setTimeZone("Europe/London");
    const { store, lifecycle, listUpcomingOccurrences } = await openReconciledStore();
    store.dispatch(incrementCompletion(habit.id, TODAY));
    await advancePastDebounce();
    setTimeZone("America/New_York");
    expect(listUpcomingOccurrences("2027-10-21").at(-1)).toBe("2027-10-21 13:00");

    lifecycle.emitChange("active");
    await flushPromises();

    expect(listUpcomingOccurrences("2027-10-21").slice(-2)).toEqual([
      "2027-10-20 18:00",
      "2027-10-21 18:00",
    ]);
  });

  test("a repeating trigger is scheduled again", async () => {
    setTimeZone("Europe/London");
    const { lifecycle, reminders } = await openReconciledStore();

    setTimeZone("America/New_York");
    lifecycle.emitChange("active");
    await flushPromises();

    expect(reminders.calls.map(({ method }) => method)).toEqual(["schedule", "cancel", "schedule"]);
  });
});
