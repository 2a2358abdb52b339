import { connectDriveClient } from "@ringlet/test/backup/connectDriveClient";
import { createErrorResponse, type DriveFile } from "@ringlet/test/backup/driveProtocol";
import { buildFileBytes, getDigest } from "@ringlet/test/backup/fileBytes";
import type { Fault } from "@ringlet/test/backup/startDriveServer";
import fc from "fast-check";
import { expect, test } from "vitest";
import { CHUNK_SIZE_BYTES } from "./driveConfig";

/** Three chunks. */
const bytes = buildFileBytes(600_000);
const PLAIN = { encrypted: false };
const SERVER_ERROR = createErrorResponse(500, "backendError");

function listDigests(files: Map<string, DriveFile>): string[] {
  return [...files.values()].map(({ content }) => getDigest(content));
}

test("a connection dropped mid-chunk resumes at the offset that the session reports", async () => {
  const { backupStore, server } = await connectDriveClient();
  server.faults.uploadChunk = [null, "dropRequest"];

  await backupStore.upload(bytes, PLAIN);

  expect(server.requests.slice(1).map(({ headers }) => headers["content-range"])).toEqual([
    "bytes 0-262143/600000",
    "bytes 262144-524287/600000",
    "bytes */600000",
    "bytes 393216-599999/600000",
  ]);
  expect(listDigests(server.files)).toEqual([getDigest(bytes)]);
});

test("a lost response to the last chunk creates no duplicate", async () => {
  const { backupStore, server } = await connectDriveClient();
  server.faults.uploadChunk = [null, null, "dropResponse"];

  const backup = await backupStore.upload(bytes, PLAIN);

  expect(await backupStore.list()).toEqual([backup]);
});

test("a lost response to the start of a session creates no duplicate", async () => {
  const { backupStore, server } = await connectDriveClient();
  server.faults.startUpload = ["dropResponse"];

  const backup = await backupStore.upload(bytes, PLAIN);

  expect(await backupStore.list()).toEqual([backup]);
});

test("a chunk that hangs is sent again", async () => {
  const { backupStore, server } = await connectDriveClient({ chunkTimeoutMs: 1000 });
  server.faults.uploadChunk = ["hang"];

  await backupStore.upload(bytes, PLAIN);

  expect(listDigests(server.files)).toEqual([getDigest(bytes)]);
});

test("a slow upload may take longer than every timeout", async () => {
  const timing = { requestTimeoutMs: 2000, chunkTimeoutMs: 2000, retryDelaysMs: [] };
  const { backupStore, server } = await connectDriveClient(timing);
  const largeBytes = buildFileBytes(25 * CHUNK_SIZE_BYTES);
  server.latencyMs = 100;

  await backupStore.upload(largeBytes, PLAIN);

  expect(listDigests(server.files)).toEqual([getDigest(largeBytes)]);
});

test("the retry limit is reset by progress", async () => {
  const { backupStore, server } = await connectDriveClient();
  server.faults.uploadChunk = Array(10).fill("dropRequest");

  await backupStore.upload(bytes, PLAIN);

  expect(listDigests(server.files)).toEqual([getDigest(bytes)]);
});

test.each<[string, Fault, object]>([
  ["never advances", { status: 308 }, { reason: "unavailable" }],
  ["keeps failing", SERVER_ERROR, { reason: "unavailable" }],
  [
    "fills the drive",
    createErrorResponse(403, "storageQuotaExceeded"),
    { reason: "quotaExceeded" },
  ],
  ["expires", createErrorResponse(404, "notFound"), { message: "The upload session expired" }],
])("a session that %s rejects and leaves no file", async (_name, fault, expectedError) => {
  const { backupStore, server } = await connectDriveClient();
  server.faults.uploadChunk = [null, ...Array(10).fill(fault)];

  await expect(backupStore.upload(bytes, PLAIN)).rejects.toMatchObject(expectedError);
  expect(server.files.size).toBe(0);
});

test("any three transient faults leave exactly one intact file", async () => {
  const faultArbitrary = fc.constantFrom<(Fault | null)[]>(
    null,
    "dropRequest",
    "dropResponse",
    "truncateResponse",
    SERVER_ERROR,
  );
  const faultsArbitrary = fc.record({
    uploadChunk: fc.array(faultArbitrary, { maxLength: 2 }),
    queryUpload: fc.array(faultArbitrary, { maxLength: 1 }),
  });
  const twoChunks = buildFileBytes(CHUNK_SIZE_BYTES + 100);

  await fc.assert(
    fc.asyncProperty(faultsArbitrary, async (faults) => {
      const { backupStore, server } = await connectDriveClient();
      server.faults = structuredClone(faults);

      await backupStore.upload(twoChunks, PLAIN);

      expect(listDigests(server.files)).toEqual([getDigest(twoChunks)]);
    }),
    { numRuns: 40 },
  );
});
