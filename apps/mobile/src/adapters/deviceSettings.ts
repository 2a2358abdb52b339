import type { DeviceLocale, DeviceSettings } from "@ringlet/platform/deviceSettings";
import { getCalendars, getLocales } from "expo-localization";
import { AccessibilityInfo, AppState, PixelRatio } from "react-native";

function readLocale(): DeviceLocale {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return { languageTag, regionCode, uses24HourClock: uses24hourClock };
}

export function createDeviceSettings(): DeviceSettings {
  // Each read is a native call, and the locale changes only while the user is in another app.
  let locale = readLocale();
  AppState.addEventListener("change", () => {
    locale = readLocale();
  });

  return {
    getLocale: () => locale,
    getCurrencySymbol: () => getLocales()[0].currencySymbol,
    getFontScale: () => PixelRatio.getFontScale(),
    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  };
}
