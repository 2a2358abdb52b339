import { getFormatters } from "@ringlet/i18n/formatters";
import { useServices } from "./useServices";

/** Returns the date, time and number formatters for the device's locale. */
export function useFormatters() {
  return getFormatters(useServices().deviceSettings.getLocale());
}
