import AsyncStorage from "@react-native-async-storage/async-storage";
import { v4 as createUuid } from "uuid";
import type { AppServices } from "../hooks/useServices";
import { appLifecycle } from "./appLifecycle";
import { createAppRuntime } from "./appRuntime";
import { createAppShortcuts } from "./appShortcuts";
import { appSwitcherCover } from "./appSwitcherCover";
import { cryptoProvider } from "./cryptoProvider";
import { DateTimePicker } from "./DateTimePicker";
import { deviceAuthentication } from "./deviceAuthentication";
import { createDeviceSettings } from "./deviceSettings";
import { externalLinks } from "./externalLinks";
import { fileTransfer } from "./fileTransfer";
import { createDriveServices } from "./googleDrive/createDriveServices";
import { haptics } from "./haptics";
import { incomingLinks } from "./incomingLinks";
import { createReminders } from "./reminders";
import { secretStorage } from "./secretStorage";
import { shareSheet } from "./shareSheet";
import { wakeLock } from "./wakeLock";
import { createWidgetBridge } from "./widgetBridge";

export function createDeviceServices(): AppServices {
  const clock = { getTimestamp: () => Date.now() };
  const reminders = createReminders();

  return {
    appRuntime: createAppRuntime(),
    appShortcuts: createAppShortcuts(),
    ...createDriveServices(),
    appSwitcherCover,
    clock,
    createId: () => createUuid(),
    cryptoProvider,
    DateTimePicker,
    deviceAuthentication,
    deviceSettings: createDeviceSettings(),
    externalLinks,
    fileTransfer,
    haptics,
    incomingLinks,
    lifecycle: appLifecycle,
    reminders,
    secretStorage,
    shareSheet,
    storage: AsyncStorage,
    wakeLock,
    widgetBridge: createWidgetBridge({ clock, reminders, storage: AsyncStorage }),
  };
}
