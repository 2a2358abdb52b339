import { BackupError } from "@ringlet/domain/backup/backupError";
import type { TransferOptions } from "@ringlet/platform/backupStore";
import { CHUNK_SIZE_BYTES, type DriveConfig } from "./driveConfig";
import { driveFileSchema, FILE_FIELDS, parseResponseBody } from "./driveResponse";
import { runWithRetries } from "./runWithRetries";
import { sendDriveRequest } from "./sendDriveRequest";

/** Downloads in ranges, each with its own timeout and retry limit. */
export async function downloadFile(
  config: DriveConfig,
  fileUrl: string,
  { onProgress }: TransferOptions = {},
): Promise<Uint8Array> {
  const sizeBytes = await runWithRetries(config.retryDelaysMs, () => fetchSize(config, fileUrl));
  const bytes = new Uint8Array(sizeBytes);
  for (let offset = 0; offset < sizeBytes; offset += CHUNK_SIZE_BYTES) {
    const length = Math.min(CHUNK_SIZE_BYTES, sizeBytes - offset);
    const chunk = await runWithRetries(config.retryDelaysMs, () =>
      fetchRange(config, fileUrl, offset, length),
    );
    bytes.set(chunk, offset);
    onProgress?.((offset + length) / sizeBytes);
  }
  return bytes;
}

async function fetchSize(config: DriveConfig, fileUrl: string): Promise<number> {
  const url = `${fileUrl}?${new URLSearchParams({ fields: FILE_FIELDS })}`;
  const response = await sendDriveRequest(config, { method: "GET", url });
  return parseResponseBody(response, driveFileSchema).sizeBytes;
}

async function fetchRange(config: DriveConfig, fileUrl: string, offset: number, length: number) {
  const { body } = await sendDriveRequest(config, {
    method: "GET",
    url: `${fileUrl}?alt=media`,
    headers: { Range: `bytes=${offset}-${offset + length - 1}` },
    timeoutMs: config.chunkTimeoutMs,
  });
  // On Android, Expo's `arrayBuffer` resolves with a partial body when the connection drops.
  if (body.length !== length) {
    const message = `Expected ${length} bytes at offset ${offset}, but received ${body.length}`;
    throw new BackupError("offline", message);
  }
  return body;
}
