import type { DeviceAuthentication } from "@ringlet/platform/deviceAuthentication";
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

export const deviceAuthentication: DeviceAuthentication = {
  hasDeviceLock: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticateUser: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};
