import { BackupError } from "@ringlet/domain/backup/backupError";
import type { BackupMetadata, UploadOptions } from "@ringlet/platform/backupStore";
import { CHUNK_SIZE_BYTES, type DriveConfig } from "./driveConfig";
import {
  type DriveResponse,
  driveFileSchema,
  FILE_FIELDS,
  parseResponseBody,
} from "./driveResponse";
import { runWithRetries } from "./runWithRetries";
import { sendDriveRequest } from "./sendDriveRequest";

const MIME_TYPE = "application/octet-stream";
const STATUS_INCOMPLETE = 308;
const STATUS_SESSION_EXPIRED = 404;

type UploadSession = { config: DriveConfig; url: string; bytes: Uint8Array };

/** `offset` is the number of bytes that Drive holds. `backup` is null until it holds them all. */
type UploadStatus = { offset: number; backup: BackupMetadata | null };

/** Uses Drive's resumable protocol. All bytes go to one session, which creates at most one file. */
export async function uploadFile(
  config: DriveConfig,
  bytes: Uint8Array,
  { encrypted, onProgress }: UploadOptions,
): Promise<BackupMetadata> {
  const session = await runWithRetries(config.retryDelaysMs, () =>
    startSession(config, bytes, encrypted),
  );
  let status: UploadStatus = { offset: 0, backup: null };
  while (!status.backup) {
    status = await advanceUpload(session, status.offset);
    onProgress?.(status.offset / bytes.length);
  }
  return status.backup;
}

async function startSession(
  config: DriveConfig,
  bytes: Uint8Array,
  encrypted: boolean,
): Promise<UploadSession> {
  const query = new URLSearchParams({ uploadType: "resumable", fields: FILE_FIELDS });
  const response = await sendDriveRequest(config, {
    method: "POST",
    url: `${config.baseUrl}/upload/drive/v3/files?${query}`,
    headers: {
      "Content-Type": "application/json; charset=UTF-8",
      "X-Upload-Content-Length": String(bytes.length),
      "X-Upload-Content-Type": MIME_TYPE,
    },
    body: JSON.stringify({
      // Names need not be unique on Drive.
      name: "ringlet-backup",
      parents: ["appDataFolder"],
      appProperties: { encrypted: String(encrypted) },
    }),
  });
  const url = response.headers.get("Location");
  if (!url) throw new Error("The response that starts an upload session has no Location header");
  return { config, url, bytes };
}

/** Resolves once Drive holds more than `offset` bytes, so each chunk has its own retry limit. */
function advanceUpload(session: UploadSession, offset: number): Promise<UploadStatus> {
  return runWithRetries(session.config.retryDelaysMs, async (isRetry) => {
    if (isRetry) {
      // The failed attempt may have delivered none, part or all of its chunk.
      const currentStatus = await queryStatus(session);
      if (currentStatus.offset > offset) return currentStatus;
    }
    const status = await sendChunk(session, offset);
    if (status.offset > offset) return status;
    throw new BackupError("unavailable", `The upload did not advance beyond offset ${offset}`);
  });
}

async function queryStatus({ config, url, bytes }: UploadSession): Promise<UploadStatus> {
  const response = await sendDriveRequest(config, {
    method: "PUT",
    url,
    headers: { "Content-Range": `bytes */${bytes.length}` },
    handledStatuses: [STATUS_INCOMPLETE, STATUS_SESSION_EXPIRED],
  });
  return parseStatus(response, bytes.length);
}

async function sendChunk(
  { config, url, bytes }: UploadSession,
  offset: number,
): Promise<UploadStatus> {
  const chunk = bytes.slice(offset, offset + CHUNK_SIZE_BYTES);
  const response = await sendDriveRequest(config, {
    method: "PUT",
    url,
    headers: {
      "Content-Range": `bytes ${offset}-${offset + chunk.length - 1}/${bytes.length}`,
      "Content-Type": MIME_TYPE,
    },
    body: chunk,
    timeoutMs: config.chunkTimeoutMs,
    handledStatuses: [STATUS_INCOMPLETE, STATUS_SESSION_EXPIRED],
  });
  return parseStatus(response, bytes.length);
}

function parseStatus(response: DriveResponse, sizeBytes: number): UploadStatus {
  if (response.status === STATUS_SESSION_EXPIRED) throw new Error("The upload session expired");
  if (response.status !== STATUS_INCOMPLETE) {
    return { offset: sizeBytes, backup: parseResponseBody(response, driveFileSchema) };
  }
  // The header is "bytes=0-<index of the last byte>", and is absent while Drive holds nothing.
  const lastByteIndex = response.headers.get("Range")?.match(/-(\d+)$/)?.[1];
  return { offset: lastByteIndex === undefined ? 0 : Number(lastByteIndex) + 1, backup: null };
}
