import { findSupportRegion, type SupportRegion } from "@ringlet/domain/support/supportContacts";
import { useServices } from "../../../hooks/useServices";

/** Returns the device's region setting, or null when that region has no bundled contacts. */
export function useDeviceSupportRegion(): SupportRegion | null {
  return findSupportRegion(useServices().deviceSettings.getLocale().regionCode);
}
