import { buildChore, buildHabit, buildUserData } from "@ringlet/test/builders";
import { createFakeReminders } from "@ringlet/test/createFakeReminders";
import type { LaunchOptions } from "@ringlet/test/launchOptions";
import { openTestStore } from "@ringlet/test/openTestStore";
import { buildReminderSettings } from "@ringlet/test/reminderBuilders";
import { describe, expect, test, vi } from "vitest";
import { userDataReplaced } from "../userData";
import { RECONCILE_DEBOUNCE_MS } from "./reminderListeners";
import { selectIsPermissionDenied, selectReminderCount } from "./reminderSelectors";

const habit = buildHabit({ reminderTime: "18:00" });

const flushPromises = () => vi.advanceTimersByTimeAsync(0);

async function openReconciledStore(options: LaunchOptions) {
  const { store, services } = await openTestStore(options);
  await flushPromises();
  return { store, ...services };
}

describe("permission", () => {
  test("is not requested while every reminder is off", async () => {
    const { reminders } = await openReconciledStore({ data: { items: [buildHabit()] } });

    expect(reminders.promptCount).toBe(0);
  });

  test("is requested for reminders imported onto a phone that was never prompted", async () => {
    const { store, reminders } = await openReconciledStore({});

    store.dispatch(userDataReplaced(buildUserData({ items: [habit] })));
    await flushPromises();

    expect(reminders.promptCount).toBe(1);
    expect(reminders.pendingTriggers.size).toBe(1);
  });

  test("is not requested again after a refusal that leaves the prompt available", async () => {
    const reminders = createFakeReminders({ promptResult: "undetermined" });
    const { store, lifecycle } = await openReconciledStore({ services: { reminders } });

    store.dispatch(userDataReplaced(buildUserData({ items: [habit] })));
    lifecycle.emitChange("active");
    await vi.advanceTimersByTimeAsync(RECONCILE_DEBOUNCE_MS);

    expect(reminders.promptCount).toBe(1);
    expect(selectReminderCount(store.getState())).toBe(0);
  });

  test("that cannot be queried leaves the reminders on and scheduled", async () => {
    const reminders = createFakeReminders();
    vi.spyOn(reminders, "getPermissionStatus").mockRejectedValue(new Error("Query failed"));

    await openReconciledStore({
      data: { items: [habit] },
      services: { reminders },
    });

    expect(reminders.pendingTriggers.size).toBe(1);
  });

  test("whose prompt fails leaves the reminders on", async () => {
    const reminders = createFakeReminders();
    vi.spyOn(reminders, "requestPermission").mockRejectedValue(new Error("Prompt failed"));

    const { store } = await openReconciledStore({
      data: { items: [habit] },
      services: { reminders },
    });

    expect(selectReminderCount(store.getState())).toBe(1);
  });
});

describe("a revoked permission", () => {
  async function revokePermission() {
    const items = [habit, buildChore({ reminder: true })];
    const settings = { reminders: buildReminderSettings({ recurringItemsTime: "09:00" }) };
    const { store, lifecycle, reminders } = await openReconciledStore({
      data: { items, settings },
    });

    reminders.permissionStatus = "denied";
    lifecycle.emitChange("active");
    await flushPromises();
    return { state: store.getState(), reminders };
  }

  test("switches every reminder off", async () => {
    const { state } = await revokePermission();

    expect(Object.values(state.data.items)).toEqual([buildHabit(), buildChore()]);
    expect(state.data.settings.reminders).toEqual(buildReminderSettings());
  });

  test("is recorded as denied", async () => {
    const { state } = await revokePermission();

    expect(selectIsPermissionDenied(state)).toBe(true);
  });

  test("cancels every pending trigger", async () => {
    const { reminders } = await revokePermission();

    expect(reminders.pendingTriggers.size).toBe(0);
  });
});
