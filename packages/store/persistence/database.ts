import type { KeyValueStorage } from "@ringlet/platform/keyValueStorage";
import type { UserData } from "../userData";
import { hasDatabase, readSnapshot } from "./readSnapshot";
import { createSnapshotWriter, resetDatabase } from "./snapshotWriter";
import { joinRows, splitIntoRows } from "./userDataRows";

export type Database = {
  loadedData: UserData;
  /** Stores all of `data` or none of it. Rejects when the write is not confirmed. */
  writeData(data: UserData): Promise<void>;
  /** Removes superseded rows, which `writeData` may leave behind. Rejects when any may remain. */
  removeStaleKeys(): Promise<void>;
};

/** Rejects when the stored data cannot be loaded, so no writer exists that could overwrite it. */
export async function openDatabase(storage: KeyValueStorage): Promise<Database> {
  if (!(await hasDatabase(storage))) await resetDatabase(storage);
  const snapshot = await readSnapshot(storage);
  const loadedData = joinRows(snapshot.rows);
  const writer = createSnapshotWriter(storage, { ...snapshot, rows: splitIntoRows(loadedData) });
  return {
    loadedData,
    writeData: (data) => writer.writeRows(splitIntoRows(data)),
    removeStaleKeys: writer.removeStaleKeys,
  };
}
