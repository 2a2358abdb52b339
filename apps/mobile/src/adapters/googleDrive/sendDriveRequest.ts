import { BackupError } from "@ringlet/domain/backup/backupError";
import type { DriveConfig } from "./driveConfig";
import { createResponseError, type DriveResponse } from "./driveResponse";
import { runWithTimeout } from "./runWithTimeout";

type DriveRequest = {
  method: "GET" | "POST" | "PUT" | "DELETE";
  url: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
  /** Defaults to `requestTimeoutMs`. */
  timeoutMs?: number;
  /** The statuses above 299 that the caller handles. Any other such status rejects. */
  handledStatuses?: number[];
};

function fetchResponse(
  config: DriveConfig,
  { method, url, headers, body, timeoutMs = config.requestTimeoutMs }: DriveRequest,
  accessToken: string,
): Promise<DriveResponse> {
  return runWithTimeout(timeoutMs, async (signal) => {
    try {
      const response = await fetch(url, {
        method,
        // `no-store` asks the system's HTTP cache to keep no copy of a backup on disk.
        headers: {
          ...headers,
          Authorization: `Bearer ${accessToken}`,
          "Cache-Control": "no-store",
        },
        body,
        credentials: "omit",
        signal,
      });
      const responseBody = new Uint8Array(await response.arrayBuffer());
      return { status: response.status, headers: response.headers, body: responseBody };
    } catch (error) {
      throw new BackupError("offline", `The ${method} request got no response`, { cause: error });
    }
  });
}

/** After a 401, sends `request` once more with a new access token. Retries nothing else. */
export async function sendDriveRequest(
  config: DriveConfig,
  request: DriveRequest,
): Promise<DriveResponse> {
  const { tokenProvider } = config;
  const accessToken = await tokenProvider.getAccessToken();
  let response = await fetchResponse(config, request, accessToken);
  if (response.status === 401) {
    await tokenProvider.invalidateAccessToken(accessToken);
    response = await fetchResponse(config, request, await tokenProvider.getAccessToken());
  }
  if (response.status < 300 || request.handledStatuses?.includes(response.status)) return response;
  throw createResponseError(response);
}
