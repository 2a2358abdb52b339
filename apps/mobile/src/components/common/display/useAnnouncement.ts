import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { useIsContentLocked } from "../appLock/useIsContentLocked";

/** Only iOS has the `queue` option. Without it, each announcement interrupts the previous one. */
export function announceMessage(message: string, { shouldInterrupt = false } = {}): void {
  if (Platform.OS === "ios" && !shouldInterrupt) {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/**
 * Has a screen reader speak `message` when it appears or changes, or after the unlock when the app
 * is locked. iOS has no live regions. Set `shouldInterrupt` when `message` changes rapidly.
 */
export function useAnnouncement(message: string | undefined, { shouldInterrupt = false } = {}) {
  const isLocked = useIsContentLocked();

  useEffect(() => {
    if (message && !isLocked) announceMessage(message, { shouldInterrupt });
  }, [message, isLocked, shouldInterrupt]);
}
