import { BackupError } from "@ringlet/domain/backup/backupError";
import { toDateTime } from "@ringlet/domain/dates/localDate";
import type { BackupMetadata, BackupStore } from "@ringlet/platform/backupStore";

export const SLOW_BACKUP_DELAY_MS = 3000;
export const FAKE_BACKUP_MODES = ["normal", "slow", "offline", "forbidden"] as const;

type FakeBackupMode = (typeof FAKE_BACKUP_MODES)[number];
type FakeBackupStore = BackupStore & { setMode(mode: FakeBackupMode): void };

/** Keeps its files in memory. */
export function createFakeBackupStore(initialMode: FakeBackupMode = "normal"): FakeBackupStore {
  const files = new Map<string, { metadata: BackupMetadata; bytes: Uint8Array }>();
  let mode = initialMode;
  let uploadCount = 0;

  async function simulateRequest() {
    if (mode === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_BACKUP_DELAY_MS));
    if (mode === "offline" || mode === "forbidden") {
      throw new BackupError(mode, `The mode of the fake backup store is "${mode}"`);
    }
  }

  return {
    setMode(nextMode) {
      mode = nextMode;
    },
    async list() {
      await simulateRequest();
      return [...files.values()].map(({ metadata }) => metadata).reverse();
    },
    async upload(bytes, { encrypted, onProgress }) {
      await simulateRequest();
      uploadCount += 1;
      const metadata = {
        id: `backup-${uploadCount}`,
        createdAt: toDateTime(Date.now()),
        sizeBytes: bytes.length,
        encrypted,
      };
      files.set(metadata.id, { metadata, bytes: new Uint8Array(bytes) });
      onProgress?.(1);
      return metadata;
    },
    async delete(id) {
      await simulateRequest();
      files.delete(id);
    },
    async download(id, { onProgress } = {}) {
      await simulateRequest();
      const file = files.get(id);
      if (!file) throw new BackupError("notFound", `No backup has the id "${id}"`);
      onProgress?.(1);
      return new Uint8Array(file.bytes);
    },
  };
}
