import { toDateTime, toLocalDate } from "@ringlet/domain/dates/localDate";
import { dateTimeSchema } from "@ringlet/domain/records/fieldSchemas";
import type { KeyValueStorage } from "@ringlet/platform/keyValueStorage";
import type { Services } from "@ringlet/platform/services";
import { z } from "zod";
import { NewerSchemaVersionError, readSnapshot } from "../persistence/readSnapshot";
import { KEY_PREFIX } from "../persistence/storageLayout";
import { joinRows } from "../persistence/userDataRows";
import { encodeUtf8 } from "./byteEncoding";
import { encryptFile } from "./encryptedFile";
import { loadExportKey, UnreadableKeyError } from "./exportKey";
import { STORAGE_COPY_FORMAT } from "./fileFormat";
import { InvalidFileError } from "./importError";
import type { FileDocument } from "./parseDocument";
import { createProgressReporter, type ReportProgress } from "./progress";
import { serializeUserData } from "./serializeUserData";

const storageCopySchema = z.object({
  format: z.literal(STORAGE_COPY_FORMAT),
  savedAt: dateTimeSchema,
  /** Raw values by storage key. Null is a value that could not be read. */
  entries: z.record(z.string(), z.string().nullable()),
});
type StorageCopy = z.infer<typeof storageCopySchema>;

/** Shares the stored values without parsing them, encrypted when a passphrase is set. */
export async function shareStorageCopy(services: Services): Promise<void> {
  const { clock, cryptoProvider, fileTransfer, secretStorage, storage } = services;
  const exportKey = await loadExportKey(secretStorage);
  const savedAt = toDateTime(clock.getTimestamp());
  const entries = await readEntries(storage);
  if (!exportKey && hasPassphraseFlag(entries)) throw new UnreadableKeyError();
  const storageCopy: StorageCopy = { format: STORAGE_COPY_FORMAT, savedAt, entries };

  const plaintext = encodeUtf8(JSON.stringify(storageCopy));
  const bytes = exportKey
    ? await encryptFile(cryptoProvider, plaintext, exportKey, createProgressReporter())
    : plaintext;
  await fileTransfer.shareFile(`ringlet-recovery-${toLocalDate(savedAt)}.json`, bytes);
}

/** Finds `deviceState.hasPassphrase` in the raw JSON, which may be too damaged to parse. */
function hasPassphraseFlag(entries: StorageCopy["entries"]): boolean {
  return Object.values(entries).some((value) => value?.includes('"hasPassphrase":true'));
}

/** Loads a storage copy as a launch would, and returns the equivalent plain export file. */
export async function convertStorageCopy(
  document: FileDocument,
  reportProgress: ReportProgress,
): Promise<Uint8Array> {
  try {
    const { savedAt, entries } = storageCopySchema.parse(document);
    const { rows } = await readSnapshot({
      multiGet: async (keys) => keys.map((key) => [key, entries[key] ?? null]),
    });
    return await serializeUserData(joinRows(rows), savedAt, reportProgress);
  } catch (error) {
    const isNewer = error instanceof NewerSchemaVersionError;
    throw new InvalidFileError(isNewer ? "newerVersion" : "damagedStorageCopy");
  }
}

/** Reads one key at a time, so that an unreadable value does not prevent copying the others. */
async function readEntries(storage: KeyValueStorage): Promise<StorageCopy["entries"]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const entries: StorageCopy["entries"] = {};
  for (const key of keys) {
    const [entry] = await storage.multiGet([key]).catch(() => []);
    entries[key] = entry?.[1] ?? null;
  }
  if (Object.values(entries).every((value) => value === null)) {
    throw new Error(`None of the ${keys.length} storage keys has a readable value`);
  }
  return entries;
}
