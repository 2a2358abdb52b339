import type { IncomingHttpHeaders } from "node:http";

export type ApiRequest = { method: string; url: URL; headers: IncomingHttpHeaders; body: Buffer };
export type ApiResponse = { status: number; headers?: Record<string, string>; body?: Buffer };

export type DriveFile = {
  id: string;
  name: string;
  parents?: string[];
  appProperties?: Record<string, string>;
  createdTime: string;
  content: Buffer;
};

export type RequestKind = ReturnType<typeof getRequestKind>;

export function getRequestKind({ method, url, headers }: ApiRequest) {
  const route = `${method} ${url.pathname.replace(/files\/.+$/, "files/:id")}`;
  switch (route) {
    case "GET /drive/v3/files":
      return "list";
    case "GET /drive/v3/files/:id":
      return url.searchParams.get("alt") === "media" ? "download" : "getMetadata";
    case "DELETE /drive/v3/files/:id":
      return "delete";
    case "POST /upload/drive/v3/files":
      return "startUpload";
    case "PUT /upload/drive/v3/files":
      return headers["content-range"]?.startsWith("bytes */") ? "queryUpload" : "uploadChunk";
    default:
      throw new Error(`The Drive API has no route "${route}"`);
  }
}

export function createJsonResponse(value: unknown, status = 200): ApiResponse {
  const headers = { "Content-Type": "application/json; charset=UTF-8" };
  return { status, headers, body: Buffer.from(JSON.stringify(value)) };
}

export function createErrorResponse(status: number, reason: string): ApiResponse {
  const errors = [{ domain: "global", reason, message: reason }];
  return createJsonResponse({ error: { code: status, message: reason, errors } }, status);
}

/** Drive returns only the fields that a request names, and `size` as a string. */
export function selectFileFields({ content, ...file }: DriveFile, fields: string | null) {
  const fieldNames = (fields ?? "id,name").split(/[,()]/);
  const entries = Object.entries({ ...file, size: String(content.length) });
  return Object.fromEntries(entries.filter(([name]) => fieldNames.includes(name)));
}
