import type { DeviceSettings } from "@ringlet/platform/deviceSettings";

export function createBrowserDeviceSettings(fontScale: number): DeviceSettings {
  // The app's scalable text sizes are in rem.
  document.documentElement.style.fontSize = `${100 * fontScale}%`;
  const { locale: languageTag } = new Intl.DateTimeFormat().resolvedOptions();
  const locale = {
    languageTag,
    regionCode: new Intl.Locale(languageTag).region ?? null,
    uses24HourClock: null,
  };

  return {
    getLocale: () => locale,
    // A browser has no API for the currency of a region.
    getCurrencySymbol: () => "£",
    getFontScale: () => fontScale,
    isScreenReaderEnabled: async () => false,
  };
}
