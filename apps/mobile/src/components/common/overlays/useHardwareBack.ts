import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";
import { useIsContentLocked } from "../appLock/useIsContentLocked";

/**
 * Handles Android's back button, unless the caller is hidden by the lock screen. The newest
 * listener runs first, so neither the navigator nor an earlier caller receives the event.
 */
export function useHardwareBack(onPress: () => void): void {
  const isLocked = useIsContentLocked();
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (Platform.OS !== "android" || isLocked) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isLocked]);
}
