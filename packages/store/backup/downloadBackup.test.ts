import { createFakeBackupStore } from "@ringlet/dev/fakes/createFakeBackupStore";
import { expect, test, vi } from "vitest";
import { MAX_FILE_SIZE_BYTES } from "../dataTransfer/fileFormat";
import { downloadBackup } from "./downloadBackup";

const bytes = Uint8Array.of(1);

async function createListedBackup(sizeBytes: number) {
  const backupStore = createFakeBackupStore();
  const backup = await backupStore.upload(bytes, { encrypted: false });
  return { backupStore, backup: { ...backup, sizeBytes } };
}

test("a backup of exactly 64 MB is downloaded", async () => {
  const { backupStore, backup } = await createListedBackup(MAX_FILE_SIZE_BYTES);

  expect(await downloadBackup(backupStore, backup)).toEqual(bytes);
});

test("a backup over 64 MB is refused before its download", async () => {
  const { backupStore, backup } = await createListedBackup(MAX_FILE_SIZE_BYTES + 1);
  const downloadSpy = vi.spyOn(backupStore, "download");

  await expect(downloadBackup(backupStore, backup)).rejects.toMatchObject({ reason: "tooLarge" });
  expect(downloadSpy).not.toHaveBeenCalled();
});
