import * as Notifications from "expo-notifications";
import { createReminders } from "./reminders";

// The library cannot load here, because jest-expo lacks its Android channel module.
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  AndroidNotificationVisibility: { PRIVATE: 2 },
  SchedulableTriggerInputTypes: { DATE: "date", DAILY: "daily", WEEKLY: "weekly" },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);

/** A Sunday. */
const time = { timestamp: Date.parse("2027-10-17T08:05"), date: "2027-10-17", localTime: "08:05" };

test.each([
  ["none", { type: "date", date: time.timestamp }],
  ["daily", { type: "daily", hour: 8, minute: 5 }],
  ["weekly", { type: "weekly", weekday: 1, hour: 8, minute: 5 }],
])("repeat %s is scheduled with the generic text only", async (repeat, expectedTrigger) => {
  await createReminders().schedule("id-1", time, repeat);

  expect(library.scheduleNotificationAsync).toHaveBeenLastCalledWith({
    identifier: "id-1",
    content: { body: "You have a reminder", sound: true },
    trigger: { ...expectedTrigger, channelId: "reminders" },
  });
});

test("the channel is private on the lock screen", () => {
  createReminders();

  expect(library.setNotificationChannelAsync).toHaveBeenLastCalledWith(
    "reminders",
    expect.objectContaining({
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
    }),
  );
});

test.each([
  [{ status: "granted", canAskAgain: true }, "granted"],
  [{ status: "undetermined", canAskAgain: true }, "undetermined"],
  [{ status: "denied", canAskAgain: true }, "undetermined"],
  [{ status: "denied", canAskAgain: false }, "denied"],
])("the response %j has the status %s", async (response, expectedStatus) => {
  library.getPermissionsAsync.mockResolvedValue(response);

  expect(await createReminders().getPermissionStatus()).toBe(expectedStatus);
});

test("the tap that launched the app reaches only the first listener", () => {
  let response = { notification: { request: { identifier: "id-1" } } };
  library.getLastNotificationResponse.mockImplementation(() => response);
  library.clearLastNotificationResponse.mockImplementation(() => {
    response = null;
  });
  const reminders = createReminders();
  const listener = jest.fn();

  reminders.addResponseListener(listener);
  reminders.addResponseListener(listener);

  expect(listener.mock.calls).toEqual([["id-1"]]);
});
