import type { HapticEffect, Haptics } from "@ringlet/platform/haptics";
import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
} from "expo-haptics";

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  soft: () => impactAsync(ImpactFeedbackStyle.Soft),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const haptics: Haptics = {
  playEffect(effect) {
    // Haptic feedback is optional, so a failure is not reported.
    EFFECTS[effect]().catch(() => {});
  },
};
