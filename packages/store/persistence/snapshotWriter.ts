import type { KeyValueStorage } from "@ringlet/platform/keyValueStorage";
import { createSerialQueue } from "../serialQueue";
import { removeSupersededKeys, removeUnreferencedKeys } from "./staleKeys";
import {
  EMPTY_REVISION,
  getManifestKey,
  getPartKey,
  POINTER_KEY,
  type Rows,
  SCHEMA_VERSION,
  type Snapshot,
} from "./storageLayout";

// Android cannot read a value above about 2 MB. This many UTF-16 code units is at most 900 KB.
const MAX_PART_LENGTH = 300_000;

/**
 * `writeRows` stores `rows` atomically: the changed rows and a manifest go under new keys, and then
 * one write of the pointer commits them. Calls of both methods run one at a time.
 */
export function createSnapshotWriter(storage: KeyValueStorage, initialSnapshot: Snapshot) {
  const enqueueTask = createSerialQueue();
  let committed = initialSnapshot;
  let nextRevision = committed.revision + 1;
  let isPointerKnown = true;
  // False while an interrupted write, of this launch or an earlier one, may have left keys behind.
  let areKeysKnown = false;

  async function writeRows(rows: Rows): Promise<void> {
    const revision = nextRevision;
    const { entries, locations } = serializeChangedRows(rows, committed, revision);
    if (isPointerKnown && entries.length === 0 && rows.size === committed.rows.size) return;

    const previous = committed;
    const wereKeysKnown = areKeysKnown;
    areKeysKnown = false;
    const manifest = JSON.stringify({ schemaVersion: SCHEMA_VERSION, rows: locations });
    await storage.multiSet([...entries, [getManifestKey(revision), manifest]]);

    // A rejected pointer write may still have taken effect, so this revision is never reused.
    nextRevision += 1;
    isPointerKnown = false;
    await storage.multiSet([[POINTER_KEY, String(revision)]]);
    isPointerKnown = true;
    committed = { revision, locations, rows };

    try {
      if (wereKeysKnown) await removeSupersededKeys(storage, previous, committed);
      else await removeUnreferencedKeys(storage, committed);
      areKeysKnown = true;
    } catch {
      // The change is committed. Keys that cannot be removed now are removed after the next write.
    }
  }

  async function removeStaleKeys(): Promise<void> {
    // After a rejected pointer write, the keys in use may be those of either revision.
    if (!isPointerKnown) throw new Error(`The value of storage key "${POINTER_KEY}" is unknown`);
    await removeUnreferencedKeys(storage, committed);
  }

  return {
    writeRows: (rows: Rows) => enqueueTask(() => writeRows(rows)),
    removeStaleKeys: () => enqueueTask(removeStaleKeys),
  };
}

/** Commits an empty database and removes whatever was stored before. */
export async function resetDatabase(storage: KeyValueStorage): Promise<void> {
  await storage.multiSet([[POINTER_KEY, String(EMPTY_REVISION)]]);
  await removeUnreferencedKeys(storage, { revision: EMPTY_REVISION, locations: {} });
}

/** Rows are immutable, so a row has changed exactly when its reference has. */
function serializeChangedRows(rows: Rows, committed: Snapshot, revision: number) {
  const entries: [string, string][] = [];
  const locations: Snapshot["locations"] = {};
  rows.forEach((row, rowName) => {
    const committedLocation = committed.locations[rowName];
    if (committedLocation && committed.rows.get(rowName) === row) {
      locations[rowName] = committedLocation;
      return;
    }
    const parts = serializeRow(row);
    locations[rowName] = [revision, parts.length];
    for (const [partIndex, part] of parts.entries()) {
      entries.push([getPartKey(rowName, revision, partIndex), part]);
    }
  });
  return { entries, locations };
}

/** Returns JSON objects of at most `MAX_PART_LENGTH` that together hold the entries of `row`. */
function serializeRow(row: object): string[] {
  const json = JSON.stringify(row);
  if (json.length <= MAX_PART_LENGTH) return [json];
  const entries = Object.entries(row);
  if (entries.length === 1) return [json];
  const middleIndex = Math.floor(entries.length / 2);
  const halves = [entries.slice(0, middleIndex), entries.slice(middleIndex)];
  return halves.flatMap((half) => serializeRow(Object.fromEntries(half)));
}
