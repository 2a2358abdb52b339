import type { ReminderRepeat, ReminderTime } from "@ringlet/domain/reminders/reminderTrigger";
import { createBufferedEmitter } from "@ringlet/mobile/src/adapters/createBufferedEmitter";
import type { PermissionStatus } from "@ringlet/platform/reminders";

type FakeRemindersOptions = {
  permissionStatus?: PermissionStatus;
  /** The status after the user has answered the system prompt. */
  promptResult?: PermissionStatus;
};

/** A scheduler that records its calls. Assign `permissionStatus` to change the system setting. */
export function createFakeReminders({
  permissionStatus = "undetermined",
  promptResult = "granted",
}: FakeRemindersOptions = {}) {
  const responses = createBufferedEmitter();

  const reminders = {
    permissionStatus,
    promptCount: 0,
    calls: [] as { method: "schedule" | "cancel"; id: string }[],
    pendingTriggers: new Map<string, { time: ReminderTime; repeat: ReminderRepeat }>(),
    emitResponse: responses.emitValue,

    async schedule(id: string, time: ReminderTime, repeat: ReminderRepeat) {
      reminders.calls.push({ method: "schedule", id });
      reminders.pendingTriggers.set(id, { time, repeat });
    },
    async cancel(id: string) {
      reminders.calls.push({ method: "cancel", id });
      reminders.pendingTriggers.delete(id);
    },
    listScheduledReminders: async (): Promise<string[]> => [...reminders.pendingTriggers.keys()],
    getPermissionStatus: async (): Promise<PermissionStatus> => reminders.permissionStatus,
    async requestPermission(): Promise<boolean> {
      if (reminders.permissionStatus === "undetermined") {
        reminders.promptCount += 1;
        reminders.permissionStatus = promptResult;
      }
      return reminders.permissionStatus === "granted";
    },
    addResponseListener: responses.addListener,
  };
  return reminders;
}
