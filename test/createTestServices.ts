import { randomUUID } from "node:crypto";
import { createMemoryStorage } from "@ringlet/dev/fakes/createMemoryStorage";
import type { LifecycleState } from "@ringlet/platform/appLifecycle";
import type { DeviceSettings } from "@ringlet/platform/deviceSettings";
import type { HapticEffect } from "@ringlet/platform/haptics";
import type { Services } from "@ringlet/platform/services";

export type TestServices = ReturnType<typeof createTestServices>;

export const TEST_DEVICE_SETTINGS: DeviceSettings = {
  getLocale: () => ({ languageTag: "en-GB", regionCode: "GB", uses24HourClock: true }),
  getFontScale: () => 1,
  isScreenReaderEnabled: async () => false,
};

function createFakeLifecycle() {
  const listeners = new Set<(state: LifecycleState) => void>();
  return {
    addChangeListener(listener: (state: LifecycleState) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitChange(state: LifecycleState) {
      for (const listener of listeners) listener(state);
    },
  };
}

/** In-memory services that record their calls. The clock follows the test runner's fake timers. */
export function createTestServices() {
  const playedEffects: HapticEffect[] = [];
  const openedUrls: string[] = [];

  const services = {
    clock: { getTimestamp: () => Date.now() },
    createId: (): string => randomUUID(),
    deviceSettings: TEST_DEVICE_SETTINGS,
    externalLinks: {
      openedUrls,
      openUrl: async (url: string) => void openedUrls.push(url),
      openSystemSettings: async () => void openedUrls.push("app-settings:"),
    },
    haptics: {
      playedEffects,
      playEffect: (effect: HapticEffect) => void playedEffects.push(effect),
    },
    lifecycle: createFakeLifecycle(),
    storage: createMemoryStorage(),
  };
  return services satisfies Services;
}
