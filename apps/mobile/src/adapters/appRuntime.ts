import type { AppRuntime } from "@ringlet/platform/appRuntime";
import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";

const readTimeZone = () => getCalendars()[0].timeZone;

export function createAppRuntime(): AppRuntime {
  const initialTimeZone = readTimeZone();

  return {
    hasStaleTimeZone: () => readTimeZone() !== initialTimeZone,
    reloadApp: () => reloadAppAsync("The time zone changed"),
  };
}
