import { randomUUID } from "node:crypto";
import { createFakeBackupAuthorization } from "@ringlet/dev/fakes/createFakeBackupAuthorization";
import { createFakeBackupStore } from "@ringlet/dev/fakes/createFakeBackupStore";
import { createFakeWidgetBridge } from "@ringlet/dev/fakes/createFakeWidgetBridge";
import { createMemorySecretStorage } from "@ringlet/dev/fakes/createMemorySecretStorage";
import { createMemoryStorage } from "@ringlet/dev/fakes/createMemoryStorage";
import type { LifecycleState } from "@ringlet/platform/appLifecycle";
import type { DeviceSettings } from "@ringlet/platform/deviceSettings";
import type { HapticEffect } from "@ringlet/platform/haptics";
import type { Services } from "@ringlet/platform/services";
import { createFakeAppSwitcherCover, createFakeDeviceAuthentication } from "./appLockFakes";
import { createFakeAppShortcuts } from "./createFakeAppShortcuts";
import { createFakeFileTransfer } from "./createFakeFileTransfer";
import { createFakeIncomingLinks } from "./createFakeIncomingLinks";
import { createFakeReminders } from "./createFakeReminders";
import { nodeCryptoProvider } from "./nodeCryptoProvider";

export type TestServices = ReturnType<typeof createTestServices>;

export const TEST_DEVICE_SETTINGS: DeviceSettings = {
  getLocale: () => ({ languageTag: "en-GB", regionCode: "GB", uses24HourClock: true }),
  getCurrencySymbol: () => "£",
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

function createFakeWakeLock() {
  const wakeLock = {
    isHeld: false,
    acquireLock() {
      wakeLock.isHeld = true;
      return () => {
        wakeLock.isHeld = false;
      };
    },
  };
  return wakeLock;
}

/** In-memory services that record their calls. The clock follows the test runner's fake timers. */
export function createTestServices() {
  const playedEffects: HapticEffect[] = [];
  const openedUrls: string[] = [];
  const sharedTexts: string[] = [];

  const services = {
    appRuntime: { hasStaleTimeZone: () => false, reloadApp: async () => {} },
    appShortcuts: createFakeAppShortcuts(),
    backupAuthorization: createFakeBackupAuthorization(),
    backupStore: createFakeBackupStore(),
    appSwitcherCover: createFakeAppSwitcherCover(),
    clock: { getTimestamp: () => Date.now() },
    createId: (): string => randomUUID(),
    cryptoProvider: nodeCryptoProvider,
    deviceAuthentication: createFakeDeviceAuthentication(),
    deviceSettings: TEST_DEVICE_SETTINGS,
    externalLinks: {
      openedUrls,
      openUrl: async (url: string) => void openedUrls.push(url),
      openSystemSettings: async () => void openedUrls.push("app-settings:"),
    },
    fileTransfer: createFakeFileTransfer(),
    haptics: {
      playedEffects,
      playEffect: (effect: HapticEffect) => void playedEffects.push(effect),
    },
    incomingLinks: createFakeIncomingLinks(),
    lifecycle: createFakeLifecycle(),
    reminders: createFakeReminders(),
    secretStorage: createMemorySecretStorage(),
    shareSheet: { sharedTexts, shareText: async (text: string) => void sharedTexts.push(text) },
    storage: createMemoryStorage(),
    wakeLock: createFakeWakeLock(),
    widgetBridge: createFakeWidgetBridge(),
  };
  return services satisfies Services;
}
