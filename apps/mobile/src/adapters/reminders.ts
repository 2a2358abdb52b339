import type { ReminderRepeat, ReminderTime } from "@ringlet/domain/reminders/reminderTrigger";
import { i18n } from "@ringlet/i18n/i18n";
import type { Reminders } from "@ringlet/platform/reminders";
import * as Notifications from "expo-notifications";

const CHANNEL_ID = "reminders";

function createTriggerInput(
  { timestamp, date, localTime }: ReminderTime,
  repeat: ReminderRepeat,
): Notifications.SchedulableNotificationTriggerInput {
  const { DATE, DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  if (repeat === "none") return { type: DATE, date: timestamp };
  const hour = Number(localTime.slice(0, 2));
  const minute = Number(localTime.slice(3));
  if (repeat === "daily") return { type: DAILY, hour, minute };
  // `weekday` runs from 1 (Sunday) to 7, and a date-only string parses as UTC midnight.
  return { type: WEEKLY, weekday: new Date(date).getUTCDay() + 1, hour, minute };
}

function addResponseListener(listener: (id: string) => void) {
  // The native module stores each response before it emits the event, until it is cleared.
  function consumeResponse() {
    const response = Notifications.getLastNotificationResponse();
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(consumeResponse);
  consumeResponse();
  return () => subscription.remove();
}

export function createReminders(): Reminders {
  // Without a handler, a notification that fires in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  // Android needs the channel to deliver a notification and to show its prompt. iOS has none.
  const channelCreation = Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t("reminders:title"),
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  });

  return {
    async schedule(id, time, repeat) {
      await channelCreation;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { body: i18n.t("reminders:notificationText"), sound: true },
        trigger: { ...createTriggerInput(time, repeat), channelId: CHANNEL_ID },
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    async listScheduledReminders() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async getPermissionStatus() {
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      if (status === "granted") return "granted";
      // Android 13 reports `denied` before its first prompt too.
      return canAskAgain ? "undetermined" : "denied";
    },
    async requestPermission() {
      await channelCreation;
      const { status } = await Notifications.requestPermissionsAsync();
      return status === "granted";
    },
    addResponseListener,
  };
}
