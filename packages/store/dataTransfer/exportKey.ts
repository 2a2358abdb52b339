import type { CryptoProvider } from "@ringlet/platform/cryptoProvider";
import type { SecretStorage } from "@ringlet/platform/secretStorage";
import { fromByteArray, toByteArray } from "base64-js";
import { z } from "zod";
import { encodeUtf8 } from "./byteEncoding";

export const KDF_ITERATION_COUNT = 310_000;
export const SALT_BYTE_COUNT = 16;

/** The key derived from a passphrase, and the salt that derives it again. */
export type ExportKey = { salt: Uint8Array; key: Uint8Array };

export const base64BytesSchema = z.base64().transform((text) => toByteArray(text));

const storedKeySchema = z.object({ salt: base64BytesSchema, key: base64BytesSchema });

export class UnreadableKeyError extends Error {
  constructor() {
    super('The secret "exportKey" is unreadable, malformed or lost');
  }
}

export async function deriveExportKey(
  cryptoProvider: CryptoProvider,
  passphrase: string,
  salt: Uint8Array,
): Promise<ExportKey> {
  const password = encodeUtf8(passphrase.normalize("NFC"));
  return { salt, key: await cryptoProvider.deriveKey(password, salt, KDF_ITERATION_COUNT) };
}

/** Resolves to null when no key is stored. Any failure is an `UnreadableKeyError`. */
export async function loadExportKey(secretStorage: SecretStorage): Promise<ExportKey | null> {
  try {
    const json = await secretStorage.getSecret("exportKey");
    return json === null ? null : storedKeySchema.parse(JSON.parse(json));
  } catch {
    throw new UnreadableKeyError();
  }
}

export function saveExportKey(secretStorage: SecretStorage, { salt, key }: ExportKey) {
  const json = JSON.stringify({ salt: fromByteArray(salt), key: fromByteArray(key) });
  return secretStorage.setSecret("exportKey", json);
}

export type AdoptionResult = "adopted" | "unchanged" | "failed";

/** Stores the key of an imported file, unless `fileKey` is null or a key is already stored. */
export async function adoptExportKey(
  secretStorage: SecretStorage,
  fileKey: ExportKey | null,
): Promise<AdoptionResult> {
  try {
    if (fileKey === null || (await loadExportKey(secretStorage)) !== null) return "unchanged";
    await saveExportKey(secretStorage, fileKey);
    return "adopted";
  } catch {
    return "failed";
  }
}
