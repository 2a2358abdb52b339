import { browserCryptoProvider } from "./browserCryptoProvider";
import { browserFileTransfer } from "./browserFileTransfer";
import "./preview.css";
import type { AppServices } from "@ringlet/mobile/src/hooks/useServices";
import { v4 as createUuid } from "uuid";
import { createFakeWidgetBridge } from "../fakes/createFakeWidgetBridge";
import { createMemorySecretStorage } from "../fakes/createMemorySecretStorage";
import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { browserIncomingLinks } from "./browserIncomingLinks";
import { browserLifecycle } from "./browserLifecycle";
import { browserSecretStorage } from "./browserSecretStorage";
import { createBrowserDeviceAuthentication } from "./createBrowserDeviceAuthentication";
import { createBrowserDeviceSettings } from "./createBrowserDeviceSettings";
import { createBrowserReminders } from "./createBrowserReminders";
import { createPreviewBackupServices } from "./createPreviewBackupServices";
import { createPreviewStorage } from "./createPreviewStorage";

/** `parameters` is the preview's query string; docs/development.md lists its keys. */
export function createBrowserServices(parameters: URLSearchParams): AppServices {
  const isInMemory = parameters.has("scenario") || parameters.has("importPath");

  return {
    appRuntime: { hasStaleTimeZone: () => false, reloadApp: async () => window.location.reload() },
    appShortcuts: { setShortcuts: () => {}, addSelectionListener: () => () => {} },
    ...createPreviewBackupServices(parameters),
    appSwitcherCover: { enableCover: () => () => {} },
    clock: { getTimestamp: () => Date.now() },
    createId: () => createUuid(),
    cryptoProvider: browserCryptoProvider,
    DateTimePicker: BrowserDateTimePicker,
    deviceAuthentication: createBrowserDeviceAuthentication(parameters),
    deviceSettings: createBrowserDeviceSettings(Number(parameters.get("fontScale") ?? 1)),
    externalLinks: {
      openUrl: async (url) => void window.open(url),
      openSystemSettings: async () => window.alert("A phone opens its system settings here."),
    },
    fileTransfer: browserFileTransfer,
    haptics: { playEffect: () => {} },
    incomingLinks: browserIncomingLinks,
    lifecycle: browserLifecycle,
    reminders: createBrowserReminders(parameters),
    secretStorage: isInMemory ? createMemorySecretStorage() : browserSecretStorage,
    shareSheet: { shareText: async (text) => window.alert(text) },
    storage: createPreviewStorage(parameters),
    wakeLock: { acquireLock: () => () => {} },
    widgetBridge: createFakeWidgetBridge(),
  };
}
