import type { PickedFile } from "@ringlet/platform/fileTransfer";
import type { Services } from "@ringlet/platform/services";
import { decryptFile, type EncryptedFile, parseEncryptedFile } from "./encryptedFile";
import type { ExportKey } from "./exportKey";
import { ENCRYPTED_FORMAT, EXPORT_FORMAT, STORAGE_COPY_FORMAT } from "./fileFormat";
import { InvalidFileError } from "./importError";
import { checkFileSize, parseDocument } from "./parseDocument";
import { type ParsedExport, parseExport } from "./parseExport";
import { type ReportProgress, scaleProgress } from "./progress";
import { convertStorageCopy } from "./storageCopy";

/** A validated file. `exportKey` is the key that decrypted it, or null for a plain file. */
export type ImportFile = ParsedExport & {
  format: typeof EXPORT_FORMAT;
  exportKey: ExportKey | null;
};

/** Rejects an oversized file without reading it. Always deletes the picker's copy. */
export async function readPickedFile(file: PickedFile): Promise<Uint8Array> {
  try {
    checkFileSize(file.sizeBytes);
    return await file.readBytes();
  } finally {
    file.deleteCopy();
  }
}

/**
 * Validates `bytes` and changes nothing. Pass an `EncryptedFile` result to `openEncryptedFile`.
 * Rejects with an `InvalidFileError` or an `InvalidFieldError`.
 */
export async function openImportFile(
  services: Pick<Services, "createId">,
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<ImportFile | EncryptedFile> {
  const document = await parseDocument(bytes, scaleProgress(reportProgress, 0, 0.15));

  if (document.format === ENCRYPTED_FORMAT) return parseEncryptedFile(document);
  if (document.format === STORAGE_COPY_FORMAT) {
    const exportBytes = await convertStorageCopy(
      document,
      scaleProgress(reportProgress, 0.15, 0.3),
    );
    return openImportFile(services, exportBytes, scaleProgress(reportProgress, 0.3, 1));
  }
  const reportParsingProgress = scaleProgress(reportProgress, 0.15, 1);
  const parsedExport = await parseExport(document, services.createId, reportParsingProgress);
  return { ...parsedExport, format: EXPORT_FORMAT, exportKey: null };
}

export async function openEncryptedFile(
  services: Pick<Services, "createId" | "cryptoProvider">,
  encryptedFile: EncryptedFile,
  passphrase: string,
  reportProgress: ReportProgress,
): Promise<ImportFile> {
  const { plaintext, exportKey } = await decryptFile(
    services.cryptoProvider,
    encryptedFile,
    passphrase,
    scaleProgress(reportProgress, 0, 0.3),
  );
  const file = await openImportFile(services, plaintext, scaleProgress(reportProgress, 0.3, 1));
  if (file.format === ENCRYPTED_FORMAT) throw new InvalidFileError("unknownFormat");
  return { ...file, exportKey };
}
