import AsyncStorage from "@react-native-async-storage/async-storage";
import { v4 as createUuid } from "uuid";
import type { AppServices } from "../hooks/useServices";
import { appLifecycle } from "./appLifecycle";
import { DateTimePicker } from "./DateTimePicker";
import { createDeviceSettings } from "./deviceSettings";
import { externalLinks } from "./externalLinks";
import { haptics } from "./haptics";

export function createDeviceServices(): AppServices {
  return {
    clock: { getTimestamp: () => Date.now() },
    createId: () => createUuid(),
    DateTimePicker,
    deviceSettings: createDeviceSettings(),
    externalLinks,
    haptics,
    lifecycle: appLifecycle,
    storage: AsyncStorage,
  };
}
