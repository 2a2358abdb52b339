import type { Reminders } from "@ringlet/platform/reminders";

/** Keeps the schedule in memory and delivers nothing, since a browser has no system scheduler. */
export function createBrowserReminders(parameters: URLSearchParams): Reminders {
  const isGranted = parameters.get("notifications") !== "denied";
  const scheduledIds = new Set<string>();

  return {
    schedule: async (id) => void scheduledIds.add(id),
    cancel: async (id) => void scheduledIds.delete(id),
    listScheduledReminders: async () => [...scheduledIds],
    getPermissionStatus: async () => (isGranted ? "granted" : "denied"),
    requestPermission: async () => isGranted,
    addResponseListener: () => () => {},
  };
}
