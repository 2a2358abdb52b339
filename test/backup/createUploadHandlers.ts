import { randomUUID } from "node:crypto";
import {
  type ApiRequest,
  type ApiResponse,
  createErrorResponse,
  createJsonResponse,
  type DriveFile,
  selectFileFields,
} from "./driveProtocol";

/** The length of every chunk but the last must be a multiple of this. */
const CHUNK_GRANULARITY_BYTES = 256 * 1024;

type UploadSession = { file: DriveFile; sizeBytes: number; fields: string | null };

function createStatusResponse({ file, sizeBytes, fields }: UploadSession): ApiResponse {
  const { length } = file.content;
  if (length === sizeBytes) return createJsonResponse(selectFileFields(file, fields));
  return { status: 308, headers: length > 0 ? { Range: `bytes=0-${length - 1}` } : {} };
}

/** The resumable upload protocol. A file enters `files` when its last byte arrives. */
export function createUploadHandlers(files: Map<string, DriveFile>) {
  const sessionsByUrl = new Map<string, UploadSession>();

  return {
    startUpload({ url, headers, body }: ApiRequest): ApiResponse {
      if (url.searchParams.get("uploadType") !== "resumable") {
        return createErrorResponse(400, "badRequest");
      }
      const file: DriveFile = {
        ...JSON.parse(body.toString()),
        id: randomUUID(),
        // The offset keeps files that are created in the same millisecond in order.
        createdTime: new Date(Date.now() + sessionsByUrl.size).toISOString(),
        content: Buffer.alloc(0),
      };
      if (!file.parents?.includes("appDataFolder")) {
        return createErrorResponse(403, "insufficientFilePermissions");
      }
      const sessionUrl = `${url}&upload_id=${randomUUID()}`;
      const sizeBytes = Number(headers["x-upload-content-length"]);
      sessionsByUrl.set(sessionUrl, { file, sizeBytes, fields: url.searchParams.get("fields") });
      return { status: 200, headers: { Location: sessionUrl } };
    },
    queryUpload({ url }: ApiRequest): ApiResponse {
      const session = sessionsByUrl.get(url.href);
      return session ? createStatusResponse(session) : createErrorResponse(404, "notFound");
    },
    uploadChunk({ url, headers, body }: ApiRequest): ApiResponse {
      const session = sessionsByUrl.get(url.href);
      if (!session) return createErrorResponse(404, "notFound");
      const { file, sizeBytes } = session;
      const range = headers["content-range"]?.match(/^bytes (\d+)-(\d+)\/(\d+)$/);
      const startOffset = Number(range?.[1]);
      const endOffset = Number(range?.[2]) + 1;
      const chunkLength = endOffset - startOffset;
      const isValidChunk =
        startOffset === file.content.length &&
        Number(range?.[3]) === sizeBytes &&
        Number(headers["content-length"]) === chunkLength &&
        (endOffset === sizeBytes || chunkLength % CHUNK_GRANULARITY_BYTES === 0);
      if (!isValidChunk) return createErrorResponse(400, "badRequest");

      file.content = Buffer.concat([file.content, body]);
      if (file.content.length === sizeBytes) files.set(file.id, file);
      return createStatusResponse(session);
    },
  };
}
