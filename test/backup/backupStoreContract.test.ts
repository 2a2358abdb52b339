import { createFakeBackupStore } from "@ringlet/dev/fakes/createFakeBackupStore";
import type { BackupStore } from "@ringlet/platform/backupStore";
import { describe, expect, test, vi } from "vitest";
import { connectDriveClient } from "./connectDriveClient";
import { createErrorResponse } from "./driveProtocol";
import { buildFileBytes, getDigest } from "./fileBytes";

type Subject = {
  backupStore: BackupStore;
  setUploadFailure(reason: "offline" | "forbidden" | null): void;
};

async function createFakeSubject(): Promise<Subject> {
  const backupStore = createFakeBackupStore();
  return { backupStore, setUploadFailure: (reason) => backupStore.setMode(reason ?? "normal") };
}

async function createDriveSubject(): Promise<Subject> {
  const { backupStore, server } = await connectDriveClient();
  const faults = { offline: "dropResponse", forbidden: createErrorResponse(403, "domainPolicy") };
  return {
    backupStore,
    setUploadFailure(reason) {
      server.faults.startUpload = reason ? Array(10).fill(faults[reason]) : [];
    },
  };
}

const bytes = buildFileBytes(100);
const PLAIN = { encrypted: false };

describe.each([
  ["the fake store", createFakeSubject],
  ["the Drive client", createDriveSubject],
])("%s", (_name, createSubject) => {
  test("lists nothing before the first upload", async () => {
    const { backupStore } = await createSubject();

    expect(await backupStore.list()).toEqual([]);
  });

  test.each([true, false])("returns the size and encrypted: %s of an upload", async (encrypted) => {
    const { backupStore } = await createSubject();

    const backup = await backupStore.upload(bytes, { encrypted });

    expect(backup).toMatchObject({ sizeBytes: 100, encrypted });
  });

  test("dates a backup at its upload", async () => {
    const { backupStore } = await createSubject();
    const startTimestamp = Date.now();

    const { createdAt } = await backupStore.upload(bytes, PLAIN);

    expect(Date.parse(createdAt)).toBeGreaterThanOrEqual(startTimestamp);
    expect(Date.parse(createdAt)).toBeLessThanOrEqual(Date.now());
  });

  test("lists each upload as its own backup, newest first", async () => {
    const { backupStore } = await createSubject();
    const first = await backupStore.upload(bytes, PLAIN);
    const second = await backupStore.upload(bytes, { encrypted: true });
    const third = await backupStore.upload(bytes, PLAIN);

    expect(await backupStore.list()).toEqual([third, second, first]);
  });

  test.each([1, 262_143, 262_144, 262_145, 1_000_000])(
    "downloads the %i bytes that were uploaded",
    async (sizeBytes) => {
      const { backupStore } = await createSubject();
      const fileBytes = buildFileBytes(sizeBytes);
      const { id } = await backupStore.upload(fileBytes, PLAIN);

      expect(getDigest(await backupStore.download(id))).toBe(getDigest(fileBytes));
    },
  );

  test("reports the progress of an upload up to 1", async () => {
    const { backupStore } = await createSubject();
    const onProgress = vi.fn();

    await backupStore.upload(bytes, { ...PLAIN, onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test("reports the progress of a download up to 1", async () => {
    const { backupStore } = await createSubject();
    const { id } = await backupStore.upload(bytes, PLAIN);
    const onProgress = vi.fn();

    await backupStore.download(id, { onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test("deletes only the named backup", async () => {
    const { backupStore } = await createSubject();
    const first = await backupStore.upload(bytes, PLAIN);
    const second = await backupStore.upload(bytes, PLAIN);

    await backupStore.delete(second.id);

    expect(await backupStore.list()).toEqual([first]);
  });

  test("resolves the deletion of an unknown id", async () => {
    const { backupStore } = await createSubject();

    await expect(backupStore.delete("unknown")).resolves.toBeUndefined();
  });

  test("rejects the download of an unknown id", async () => {
    const { backupStore } = await createSubject();

    await expect(backupStore.download("unknown")).rejects.toMatchObject({ reason: "notFound" });
  });

  test.each(["offline", "forbidden"] as const)(
    "keeps the previous backup when an upload fails as %s",
    async (reason) => {
      const { backupStore, setUploadFailure } = await createSubject();
      const previousBackup = await backupStore.upload(bytes, PLAIN);

      setUploadFailure(reason);
      await expect(backupStore.upload(buildFileBytes(5), PLAIN)).rejects.toMatchObject({ reason });
      setUploadFailure(null);

      expect(await backupStore.list()).toEqual([previousBackup]);
      expect(await backupStore.download(previousBackup.id)).toEqual(bytes);
    },
  );
});
