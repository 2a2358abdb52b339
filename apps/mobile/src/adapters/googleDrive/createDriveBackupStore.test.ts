import { connectDriveClient } from "@ringlet/test/backup/connectDriveClient";
import { createErrorResponse, createJsonResponse } from "@ringlet/test/backup/driveProtocol";
import { buildFileBytes } from "@ringlet/test/backup/fileBytes";
import type { Fault } from "@ringlet/test/backup/startDriveServer";
import { describe, expect, test } from "vitest";

const bytes = buildFileBytes(100);
const PLAIN = { encrypted: false };

describe("paging", () => {
  test("follows short pages to the last one", async () => {
    const { backupStore, server } = await connectDriveClient();
    for (let index = 0; index < 5; index++) await backupStore.upload(bytes, PLAIN);

    expect(await backupStore.list()).toHaveLength(5);
    expect(server.listRequestKinds().filter((kind) => kind === "list")).toHaveLength(3);
  });

  test("continues after an empty page that has a token", async () => {
    const { backupStore, server } = await connectDriveClient();
    const backup = await backupStore.upload(bytes, PLAIN);
    server.faults.list = [createJsonResponse({ files: [], nextPageToken: "0" })];

    expect(await backupStore.list()).toEqual([backup]);
  });
});

describe("a 401", () => {
  test("is repeated with a new access token", async () => {
    const { backupStore, server } = await connectDriveClient();
    server.validAccessToken = "token-1";

    await backupStore.list();

    expect(server.requests.map(({ headers }) => headers.authorization)).toEqual([
      "Bearer token-0",
      "Bearer token-1",
    ]);
  });

  test("for the new access token too requires a sign-in", async () => {
    const { backupStore, server } = await connectDriveClient();
    server.validAccessToken = "revoked";

    await expect(backupStore.list()).rejects.toMatchObject({ reason: "unauthorized" });
    expect(server.requests).toHaveLength(2);
  });
});

describe.each<[string, Fault, string]>([
  ["a 403 rateLimitExceeded", createErrorResponse(403, "rateLimitExceeded"), "unavailable"],
  ["a 403 userRateLimitExceeded", createErrorResponse(403, "userRateLimitExceeded"), "unavailable"],
  ["a 429", { status: 429 }, "unavailable"],
  ["a 500", createErrorResponse(500, "backendError"), "unavailable"],
  ["a 502 with an HTML body", { status: 502, body: Buffer.from("<html>") }, "unavailable"],
  ["a truncated body", "truncateResponse", "unavailable"],
  ["a dropped connection", "dropResponse", "offline"],
])("%s", (_name, fault, reason) => {
  test("is retried", async () => {
    const { backupStore, server } = await connectDriveClient();
    server.faults.list = [fault, fault, fault];

    expect(await backupStore.list()).toEqual([]);
  });

  test(`fails as ${reason} after four attempts`, async () => {
    const { backupStore, server } = await connectDriveClient();
    server.faults.list = Array(10).fill(fault);

    await expect(backupStore.list()).rejects.toMatchObject({ reason });
    expect(server.requests).toHaveLength(4);
  });
});

test.each([
  ["storageQuotaExceeded", "quotaExceeded"],
  ["domainPolicy", "forbidden"],
])("a 403 %s fails as %s without a retry", async (driveReason, reason) => {
  const { backupStore, server } = await connectDriveClient();
  server.faults.startUpload = [createErrorResponse(403, driveReason)];

  await expect(backupStore.upload(bytes, PLAIN)).rejects.toMatchObject({ reason });
  expect(server.requests).toHaveLength(1);
});

describe("a request that hangs", () => {
  test("is retried", async () => {
    const { backupStore, server } = await connectDriveClient({ requestTimeoutMs: 500 });
    server.faults.list = ["hang"];

    expect(await backupStore.list()).toEqual([]);
  });

  test("on every attempt fails as timeout", async () => {
    const { backupStore, server } = await connectDriveClient({ requestTimeoutMs: 100 });
    server.faults.list = Array(10).fill("hang");

    await expect(backupStore.list()).rejects.toMatchObject({ reason: "timeout" });
  });
});

test("a deletion whose response is lost succeeds", async () => {
  const { backupStore, server } = await connectDriveClient();
  const { id } = await backupStore.upload(bytes, PLAIN);
  server.faults.delete = ["dropResponse"];

  await backupStore.delete(id);

  expect(server.files.size).toBe(0);
});

test.each(["dropResponse", "truncateResponse"] as const)(
  "a download returns every byte after the fault %s",
  async (fault) => {
    const { backupStore, server } = await connectDriveClient();
    const { id } = await backupStore.upload(bytes, PLAIN);
    server.faults.download = [fault];

    expect(await backupStore.download(id)).toEqual(bytes);
  },
);
