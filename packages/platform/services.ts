import type { AppLifecycle } from "./appLifecycle";
import type { AppShortcuts } from "./appShortcuts";
import type { BackupAuthorization } from "./backupAuthorization";
import type { BackupStore } from "./backupStore";
import type { Clock } from "./clock";
import type { CryptoProvider } from "./cryptoProvider";
import type { DeviceSettings } from "./deviceSettings";
import type { ExternalLinks } from "./externalLinks";
import type { FileTransfer } from "./fileTransfer";
import type { Haptics } from "./haptics";
import type { IncomingLinks } from "./incomingLinks";
import type { KeyValueStorage } from "./keyValueStorage";
import type { Reminders } from "./reminders";
import type { SecretStorage } from "./secretStorage";
import type { ShareSheet } from "./shareSheet";
import type { WakeLock } from "./wakeLock";

/** Everything that the app needs from the device. Each entry point supplies an implementation. */
export type Services = {
  appShortcuts: AppShortcuts;
  backupAuthorization: BackupAuthorization;
  backupStore: BackupStore;
  clock: Clock;
  createId(): string;
  cryptoProvider: CryptoProvider;
  deviceSettings: DeviceSettings;
  externalLinks: ExternalLinks;
  fileTransfer: FileTransfer;
  haptics: Haptics;
  incomingLinks: IncomingLinks;
  lifecycle: AppLifecycle;
  reminders: Reminders;
  secretStorage: SecretStorage;
  shareSheet: ShareSheet;
  storage: KeyValueStorage;
  wakeLock: WakeLock;
};
