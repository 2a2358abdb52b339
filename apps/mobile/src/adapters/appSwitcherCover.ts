import type { AppSwitcherCover } from "@ringlet/platform/appSwitcherCover";
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

const MAX_BLUR_INTENSITY = 1;

// Android blanks the preview with FLAG_SECURE, which also blocks screenshots.
const [enableProtection, disableProtection] =
  Platform.OS === "android"
    ? [preventScreenCaptureAsync, allowScreenCaptureAsync]
    : [
        () => enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
        disableAppSwitcherProtectionAsync,
      ];

// Both calls reject on Android while there is no activity, and so no window to cover.
export const appSwitcherCover: AppSwitcherCover = {
  enableCover() {
    enableProtection().catch(() => {});
    return () => void disableProtection().catch(() => {});
  },
};
