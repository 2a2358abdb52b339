import { act } from "@testing-library/react-native";
import { AccessibilityInfo, DeviceEventEmitter, Platform } from "react-native";
import { flushPendingWork } from "./interactions";

export async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
  await flushPendingWork();
}

/** Returns a function that lists the messages queued for the screen reader since this call. */
export function recordAnnouncements() {
  const announceMessage = jest.mocked(
    Platform.OS === "ios"
      ? AccessibilityInfo.announceForAccessibilityWithOptions
      : AccessibilityInfo.announceForAccessibility,
  );
  announceMessage.mockClear();
  return () => announceMessage.mock.calls.map(([message]) => message);
}
