import { z } from "zod";
import { decodeUtf8 } from "./byteEncoding";
import {
  ENCRYPTED_FORMAT,
  EXPORT_FORMAT,
  MAX_FILE_SIZE_BYTES,
  STORAGE_COPY_FORMAT,
} from "./fileFormat";
import { InvalidFileError } from "./importError";
import type { ReportProgress } from "./progress";

const documentSchema = z.looseObject({
  format: z.enum([EXPORT_FORMAT, ENCRYPTED_FORMAT, STORAGE_COPY_FORMAT]),
});

/** The JSON of a file in one of Ringlet's formats. Only `format` has been validated. */
export type FileDocument = z.infer<typeof documentSchema>;

export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) throw new InvalidFileError("tooLarge");
}

/** Call it before any other validation, because a newer file can have another shape. */
export function checkVersion(version: unknown, supportedVersion: number): void {
  if (typeof version === "number" && version > supportedVersion) {
    throw new InvalidFileError("newerVersion");
  }
}

export async function parseDocument(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<FileDocument> {
  checkFileSize(bytes.length);
  const text = await decodeUtf8(bytes, reportProgress).catch(() => {
    throw new InvalidFileError("notText");
  });
  if (!/\S/.test(text)) throw new InvalidFileError("empty");
  const result = documentSchema.safeParse(parseJson(text));
  if (!result.success) throw new InvalidFileError("unknownFormat");
  return result.data;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new InvalidFileError("malformedJson");
  }
}
