import type { KeyValueStorage } from "@ringlet/platform/keyValueStorage";
import { z } from "zod";
import {
  EMPTY_REVISION,
  getManifestKey,
  KEY_PREFIX,
  listPartKeys,
  manifestSchema,
  POINTER_KEY,
  type Rows,
  SCHEMA_VERSION,
  type Snapshot,
} from "./storageLayout";

type StorageReader = Pick<KeyValueStorage, "multiGet">;

export class NewerSchemaVersionError extends Error {
  constructor(schemaVersion: number) {
    super(`schemaVersion ${schemaVersion} is newer than the supported version ${SCHEMA_VERSION}`);
  }
}

export async function hasDatabase(storage: KeyValueStorage): Promise<boolean> {
  const keys = await storage.getAllKeys();
  return keys.some((key) => key.startsWith(KEY_PREFIX));
}

/** Rejects when the pointer, the manifest or any row is missing or malformed. Never writes. */
export async function readSnapshot(storage: StorageReader): Promise<Snapshot> {
  const revision = z.int().parse(await readJson(storage, POINTER_KEY));
  if (revision === EMPTY_REVISION) return { revision, locations: {}, rows: new Map() };

  const manifest = await readJson(storage, getManifestKey(revision));
  // The version is checked first, because a newer manifest can have another shape.
  const { schemaVersion } = manifestSchema.pick({ schemaVersion: true }).parse(manifest);
  if (schemaVersion > SCHEMA_VERSION) throw new NewerSchemaVersionError(schemaVersion);

  const locations = manifestSchema.parse(manifest).rows;
  return { revision, locations, rows: await readRows(storage, locations) };
}

async function readRows(storage: StorageReader, locations: Snapshot["locations"]): Promise<Rows> {
  const parts = Object.entries(locations).flatMap(([rowName, location]) =>
    listPartKeys(rowName, location).map((key) => ({ rowName, key })),
  );
  const values = new Map(await storage.multiGet(parts.map(({ key }) => key)));

  const rows: Rows = new Map();
  for (const { rowName, key } of parts) {
    const part = parseValue(key, values.get(key));
    if (typeof part !== "object" || part === null) {
      throw new Error(`The value of storage key "${key}" is not a JSON object`);
    }
    const earlierParts = rows.get(rowName);
    rows.set(rowName, earlierParts ? Object.assign(earlierParts, part) : part);
  }
  return rows;
}

async function readJson(storage: StorageReader, key: string): Promise<unknown> {
  const values = new Map(await storage.multiGet([key]));
  return parseValue(key, values.get(key));
}

function parseValue(key: string, value: string | null | undefined): unknown {
  if (!value) throw new Error(`Storage key "${key}" has no value`);
  return JSON.parse(value);
}
