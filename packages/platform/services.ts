import type { AppLifecycle } from "./appLifecycle";
import type { Clock } from "./clock";
import type { DeviceSettings } from "./deviceSettings";
import type { ExternalLinks } from "./externalLinks";
import type { Haptics } from "./haptics";
import type { KeyValueStorage } from "./keyValueStorage";

/** Everything that the app needs from the device. Each entry point supplies an implementation. */
export type Services = {
  clock: Clock;
  createId(): string;
  deviceSettings: DeviceSettings;
  externalLinks: ExternalLinks;
  haptics: Haptics;
  lifecycle: AppLifecycle;
  storage: KeyValueStorage;
};
