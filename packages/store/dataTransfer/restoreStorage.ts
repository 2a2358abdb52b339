import type { KeyValueStorage } from "@ringlet/platform/keyValueStorage";
import { createSnapshotWriter } from "../persistence/snapshotWriter";
import { EMPTY_REVISION } from "../persistence/storageLayout";
import { splitIntoRows } from "../persistence/userDataRows";
import { EMPTY_USER_DATA } from "../userData";
import { mergeImportedData } from "./mergeImportedData";
import type { ImportFile } from "./openImportFile";

/**
 * Replaces stored data that cannot be loaded. The write uses a revision above every stored key's,
 * so no stored value is overwritten or removed until `file` has been committed.
 */
export async function restoreStorage(storage: KeyValueStorage, file: ImportFile): Promise<void> {
  const keys = await storage.getAllKeys();
  const revision = Math.max(EMPTY_REVISION, ...keys.map(getKeyRevision));
  const { writeRows } = createSnapshotWriter(storage, { revision, locations: {}, rows: new Map() });
  await writeRows(splitIntoRows(mergeImportedData(file, EMPTY_USER_DATA)));
}

function getKeyRevision(key: string): number {
  return Number(/@(\d+)/.exec(key)?.[1] ?? EMPTY_REVISION);
}
