import type { DeviceAuthentication } from "@ringlet/platform/deviceAuthentication";

/** A browser dialog replaces the system prompt. `deviceLock=none` is a device without a lock. */
export function createBrowserDeviceAuthentication(
  parameters: URLSearchParams,
): DeviceAuthentication {
  return {
    hasDeviceLock: async () => parameters.get("deviceLock") !== "none",
    async authenticateUser(promptMessage) {
      // The dialog blocks rendering, so the lock screen is painted first.
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      return window.confirm(`${promptMessage}\n\nA phone asks for its screen lock here.`);
    },
  };
}
