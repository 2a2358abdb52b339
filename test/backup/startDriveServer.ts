import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import { setTimeout as delay } from "node:timers/promises";
import { onTestFinished } from "vitest";
import { createFileHandlers } from "./createFileHandlers";
import { createUploadHandlers } from "./createUploadHandlers";
import {
  type ApiRequest,
  type ApiResponse,
  createErrorResponse,
  type DriveFile,
  getRequestKind,
  type RequestKind,
} from "./driveProtocol";

export type Fault =
  /** Sends this response without processing the request. */
  | ApiResponse
  /** Never responds. */
  | "hang"
  /** Processes the first half of the request body, then closes the connection. */
  | "dropRequest"
  /** Processes the whole request, then closes the connection. */
  | "dropResponse"
  /** Sends half of the body as a whole response, which is how Android reports a dropped download. */
  | "truncateResponse";

function getFirstHalf(bytes: Buffer): Buffer {
  return bytes.subarray(0, Math.floor(bytes.length / 2));
}

function sendResponse(outgoing: ServerResponse, { status, headers, body }: ApiResponse) {
  outgoing.writeHead(status, headers).end(body);
}

/** Serves a model of the Drive API, written from its documentation, until the test finishes. */
export async function startDriveServer() {
  const files = new Map<string, DriveFile>();
  const handlers = { ...createFileHandlers(files), ...createUploadHandlers(files) };
  const httpServer = createServer(serveRequest).listen(0, "127.0.0.1");
  onTestFinished(() => httpServer.close().closeAllConnections());
  await once(httpServer, "listening");

  const server = {
    baseUrl: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    files,
    validAccessToken: "token-0",
    latencyMs: 0,
    /** Each request consumes the first entry for its kind. A null entry is no fault. */
    faults: {} as Partial<Record<RequestKind, (Fault | null)[]>>,
    requests: [] as ApiRequest[],
    listRequestKinds: (): RequestKind[] => server.requests.map(getRequestKind),
  };

  function processRequest(request: ApiRequest): ApiResponse {
    const isAuthorized = request.headers.authorization === `Bearer ${server.validAccessToken}`;
    if (!isAuthorized) return createErrorResponse(401, "authError");
    return handlers[getRequestKind(request)](request);
  }

  async function serveRequest(incoming: IncomingMessage, outgoing: ServerResponse) {
    const { method = "GET", url = "/", headers } = incoming;
    const body = await buffer(incoming);
    const request = { method, url: new URL(url, server.baseUrl), headers, body };
    server.requests.push(request);
    const fault = server.faults[getRequestKind(request)]?.shift();
    await delay(server.latencyMs);

    if (fault === "hang") return;
    if (fault === "dropRequest" || fault === "dropResponse") {
      processRequest({ ...request, body: fault === "dropRequest" ? getFirstHalf(body) : body });
      outgoing.destroy();
    } else if (fault === "truncateResponse") {
      const response = processRequest(request);
      sendResponse(outgoing, { ...response, body: response.body && getFirstHalf(response.body) });
    } else {
      sendResponse(outgoing, fault ?? processRequest(request));
    }
  }

  return server;
}
