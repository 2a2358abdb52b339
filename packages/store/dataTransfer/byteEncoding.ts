import { fromByteArray, toByteArray } from "base64-js";
import { listChunkRanges, mapWithProgress, type ReportProgress } from "./progress";

// A multiple of 3 and of 4, so that base64 chunks join without padding in either direction.
const CHUNK_LENGTH = 12 * 8192;

export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** Removes a byte-order mark. Rejects when `bytes` is not valid UTF-8. */
export async function decodeUtf8(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<string> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const chunks = await mapWithProgress(
    listChunkRanges(bytes.length, CHUNK_LENGTH),
    ({ start, end }) => decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }),
    reportProgress,
  );
  return chunks.join("");
}

export async function encodeBase64(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<string> {
  const chunks = await mapWithProgress(
    listChunkRanges(bytes.length, CHUNK_LENGTH),
    ({ start, end }) => fromByteArray(bytes.subarray(start, end)),
    reportProgress,
  );
  return chunks.join("");
}

export async function decodeBase64(
  text: string,
  reportProgress: ReportProgress,
): Promise<Uint8Array> {
  const chunks = await mapWithProgress(
    listChunkRanges(text.length, CHUNK_LENGTH),
    ({ start, end }) => toByteArray(text.slice(start, end)),
    reportProgress,
  );
  return concatBytes(chunks);
}

export function concatBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
