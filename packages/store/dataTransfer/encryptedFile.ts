import type { CryptoProvider } from "@ringlet/platform/cryptoProvider";
import { fromByteArray } from "base64-js";
import { z } from "zod";
import { decodeBase64, encodeBase64, encodeUtf8 } from "./byteEncoding";
import {
  base64BytesSchema,
  deriveExportKey,
  type ExportKey,
  KDF_ITERATION_COUNT,
} from "./exportKey";
import { ENCRYPTED_FORMAT } from "./fileFormat";
import { InvalidFileError } from "./importError";
import { checkVersion, type FileDocument } from "./parseDocument";
import type { ReportProgress } from "./progress";

const HEADER = {
  format: ENCRYPTED_FORMAT,
  version: 1,
  kdf: "PBKDF2-SHA256",
  iterations: KDF_ITERATION_COUNT,
  cipher: "AES-256-GCM",
} as const;

const encryptedFileSchema = z.object({
  format: z.literal(HEADER.format),
  version: z.literal(HEADER.version),
  kdf: z.literal(HEADER.kdf),
  iterations: z.literal(HEADER.iterations),
  cipher: z.literal(HEADER.cipher),
  salt: base64BytesSchema,
  payload: z.string(),
});
export type EncryptedFile = z.infer<typeof encryptedFileSchema>;

export async function encryptFile(
  cryptoProvider: CryptoProvider,
  plaintext: Uint8Array,
  { salt, key }: ExportKey,
  reportProgress: ReportProgress,
): Promise<Uint8Array> {
  const payloadBytes = await cryptoProvider.encryptBytes(plaintext, key);
  const payload = await encodeBase64(payloadBytes, reportProgress);
  return encodeUtf8(JSON.stringify({ ...HEADER, salt: fromByteArray(salt), payload }));
}

export function parseEncryptedFile(document: FileDocument): EncryptedFile {
  checkVersion(document.version, HEADER.version);
  const result = encryptedFileSchema.safeParse(document);
  if (!result.success) throw new InvalidFileError("cannotDecrypt");
  return result.data;
}

/** Rejects with the issue "cannotDecrypt" for a wrong `passphrase` and for a modified `file`. */
export async function decryptFile(
  cryptoProvider: CryptoProvider,
  file: EncryptedFile,
  passphrase: string,
  reportProgress: ReportProgress,
): Promise<{ plaintext: Uint8Array; exportKey: ExportKey }> {
  try {
    const exportKey = await deriveExportKey(cryptoProvider, passphrase, file.salt);
    const payload = await decodeBase64(file.payload, reportProgress);
    return { plaintext: await cryptoProvider.decryptBytes(payload, exportKey.key), exportKey };
  } catch {
    throw new InvalidFileError("cannotDecrypt");
  }
}
