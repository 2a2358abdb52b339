import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useIsContentLocked } from "../appLock/useIsContentLocked";

/**
 * Has a screen reader speak `message` when it appears or changes, or after the unlock when the app
 * is locked. iOS has no live regions.
 */
export function useAnnouncement(message: string | undefined): void {
  const isLocked = useIsContentLocked();

  useEffect(() => {
    if (message && !isLocked) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isLocked]);
}
