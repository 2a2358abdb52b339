import { combineReducers } from "@reduxjs/toolkit";
import { includeWidgetActions } from "@ringlet/domain/reminders/includeWidgetActions";
import { getReminderSchedule } from "@ringlet/domain/reminders/reminderSchedule";
import { getTriggerId } from "@ringlet/domain/reminders/reminderTrigger";
import { removeWidgetActions } from "@ringlet/domain/widget/widgetAction";
import type { Services } from "@ringlet/platform/services";
import { readSnapshot } from "../persistence/readSnapshot";
import { joinRows } from "../persistence/userDataRows";
import type { AppThunk, RootState } from "../storeTypes";
import { transientReducers } from "../transientState";
import { selectAppliedWidgetActionIds } from "../widget/widgetSelectors";
import { selectScheduleSources } from "./reminderSelectors";

export type ReconcileServices = Pick<Services, "clock" | "reminders" | "storage">;

/** Makes the system's pending reminders equal to the schedule of the current state. */
export function reconcileReminders(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, services) => {
    // An unreadable widget queue must not block the reminders.
    const widgetQueue = await services.widgetBridge.readQueue().catch(() => []);
    await applySchedule(getState(), widgetQueue, services);
  };
}

/**
 * The equivalent of `reconcileReminders` for a task that has no store. Never writes to `storage`.
 * Rejects, without changing a reminder, when the stored data cannot be loaded.
 */
export async function reconcileRemindersFromStorage(
  widgetQueue: readonly unknown[],
  services: ReconcileServices,
): Promise<void> {
  const { rows } = await readSnapshot(services.storage);
  const transientState = combineReducers(transientReducers)(undefined, { type: "initialized" });
  await applySchedule({ ...transientState, data: joinRows(rows) }, widgetQueue, services);
}

async function applySchedule(
  state: RootState,
  widgetQueue: readonly unknown[],
  { clock, reminders }: ReconcileServices,
): Promise<void> {
  const pendingIds = await reminders.listScheduledReminders();
  const now = clock.getTimestamp();
  const actions = removeWidgetActions(widgetQueue, selectAppliedWidgetActionIds(state));
  const sources = includeWidgetActions(selectScheduleSources(state), actions, now);
  const schedule = getReminderSchedule(sources, now);
  const triggersById = new Map(schedule.map((trigger) => [getTriggerId(trigger, now), trigger]));
  const obsoleteIds = pendingIds.filter((id) => !triggersById.has(id));
  const missingTriggers = [...triggersById].filter(([id]) => !pendingIds.includes(id));

  // Cancelling first keeps the count within the iOS limit. The next run retries a failed call.
  await Promise.allSettled(obsoleteIds.map((id) => reminders.cancel(id)));
  await Promise.allSettled(
    missingTriggers.map(([id, { time, repeat }]) => reminders.schedule(id, time, repeat)),
  );
}
