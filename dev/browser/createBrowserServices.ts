import "./preview.css";
import type { AppServices } from "@ringlet/mobile/src/hooks/useServices";
import { v4 as createUuid } from "uuid";
import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { browserLifecycle } from "./browserLifecycle";
import { createBrowserDeviceSettings } from "./createBrowserDeviceSettings";
import { createPreviewStorage } from "./createPreviewStorage";

/** `parameters` is the preview's query string; docs/development.md lists its keys. */
export function createBrowserServices(parameters: URLSearchParams): AppServices {
  return {
    clock: { getTimestamp: () => Date.now() },
    createId: () => createUuid(),
    DateTimePicker: BrowserDateTimePicker,
    deviceSettings: createBrowserDeviceSettings(Number(parameters.get("fontScale") ?? 1)),
    externalLinks: {
      openUrl: async (url) => void window.open(url),
      openSystemSettings: async () => window.alert("A phone opens its system settings here."),
    },
    haptics: { playEffect: () => {} },
    lifecycle: browserLifecycle,
    storage: createPreviewStorage(parameters),
  };
}
