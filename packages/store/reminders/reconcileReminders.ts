import { getReminderSchedule } from "@ringlet/domain/reminders/reminderSchedule";
import { getTriggerId } from "@ringlet/domain/reminders/reminderTrigger";
import type { AppThunk } from "../storeTypes";
import { selectScheduleSources } from "./reminderSelectors";

/** Makes the system's pending reminders equal to the schedule of the current state. */
export function reconcileReminders(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { clock, reminders }) => {
    const pendingIds = await reminders.listScheduledReminders();
    const now = clock.getTimestamp();
    const schedule = getReminderSchedule(selectScheduleSources(getState()), now);
    const triggersById = new Map(schedule.map((trigger) => [getTriggerId(trigger, now), trigger]));
    const obsoleteIds = pendingIds.filter((id) => !triggersById.has(id));
    const missingTriggers = [...triggersById].filter(([id]) => !pendingIds.includes(id));

    // Cancelling first keeps the count within the iOS limit. The next run retries a failed call.
    await Promise.allSettled(obsoleteIds.map((id) => reminders.cancel(id)));
    await Promise.allSettled(
      missingTriggers.map(([id, { time, repeat }]) => reminders.schedule(id, time, repeat)),
    );
  };
}
