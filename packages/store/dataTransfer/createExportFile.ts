import type { CryptoProvider } from "@ringlet/platform/cryptoProvider";
import { encryptFile } from "./encryptedFile";
import type { ExportKey } from "./exportKey";
import type { PortableData } from "./fileFormat";
import { type ReportProgress, scaleProgress } from "./progress";
import { serializeUserData } from "./serializeUserData";

type ExportOptions = { data: PortableData; exportedAt: string; exportKey: ExportKey | null };

/** The file is plain when `exportKey` is null. */
export async function createExportFile(
  cryptoProvider: CryptoProvider,
  { data, exportedAt, exportKey }: ExportOptions,
  reportProgress: ReportProgress,
): Promise<Uint8Array> {
  if (exportKey === null) return serializeUserData(data, exportedAt, reportProgress);
  const plaintext = await serializeUserData(
    data,
    exportedAt,
    scaleProgress(reportProgress, 0, 0.4),
  );
  return encryptFile(cryptoProvider, plaintext, exportKey, scaleProgress(reportProgress, 0.4, 1));
}
