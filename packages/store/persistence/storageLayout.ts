import { z } from "zod";

/** The version of the stored data and of the export file. */
export const SCHEMA_VERSION = 1;

export const KEY_PREFIX = "ringlet/";

/** Holds the revision number of the current manifest. Writing it commits a change. */
export const POINTER_KEY = `${KEY_PREFIX}pointer`;

/** The revision of an empty database, which has no manifest. */
export const EMPTY_REVISION = 0;

/** The revision in which a row was written, and the number of keys that it is split across. */
export type RowLocation = [revision: number, partCount: number];

export const manifestSchema = z.object({
  schemaVersion: z.int().min(1),
  rows: z.record(z.string(), z.tuple([z.number(), z.number()])),
});

/** Row values by row name: `items`, `completions/2027-01`. */
export type Rows = Map<string, object>;

/** A committed state of the database. */
export type Snapshot = { revision: number; locations: Record<string, RowLocation>; rows: Rows };

export function getManifestKey(revision: number): string {
  return `${KEY_PREFIX}manifest@${revision}`;
}

export function getPartKey(rowName: string, revision: number, partIndex: number): string {
  return `${KEY_PREFIX}${rowName}@${revision}.${partIndex}`;
}

export function listPartKeys(rowName: string, [revision, partCount]: RowLocation): string[] {
  const keys: string[] = [];
  for (let partIndex = 0; partIndex < partCount; partIndex++) {
    keys.push(getPartKey(rowName, revision, partIndex));
  }
  return keys;
}
