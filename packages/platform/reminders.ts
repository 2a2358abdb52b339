import type { ReminderRepeat, ReminderTime } from "@ringlet/domain/reminders/reminderTrigger";

/** `undetermined` means that permission is not granted and the system can still show its prompt. */
export type PermissionStatus = "granted" | "undetermined" | "denied";

/** The system's notification scheduler. It takes no text: every reminder has the same message. */
export type Reminders = {
  schedule(id: string, time: ReminderTime, repeat: ReminderRepeat): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Resolves to the ids of the pending reminders. */
  listScheduledReminders(): Promise<string[]>;
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Prompts when the status is `undetermined`. Resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /**
   * Reports the id of each tapped reminder once, starting with the latest tap that had no listener,
   * such as the one that launched the app. Returns a function that removes `listener`.
   */
  addResponseListener(listener: (id: string) => void): () => void;
};
