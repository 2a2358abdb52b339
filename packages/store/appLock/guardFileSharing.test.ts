import { TEST_PIN } from "@ringlet/test/appLockBuilders";
import { createTestServices } from "@ringlet/test/createTestServices";
import { expect, test } from "vitest";
import { createAppLock } from "./createAppLock";
import { guardFileSharing } from "./guardFileSharing";

async function createUnlockedApp() {
  let timestamp = 0;
  const services = { ...createTestServices(), clock: { getTimestamp: () => timestamp } };
  const appLock = createAppLock(services);
  await appLock.setPin(TEST_PIN);
  const guardedServices = guardFileSharing(services, appLock);

  return {
    appLock,
    fileTransfer: services.fileTransfer,
    shareFile: () => guardedServices.fileTransfer.shareFile("export.json", new Uint8Array(1)),
    lockApp() {
      appLock.handleLifecycleChange("background");
      timestamp += 61_000;
      appLock.handleLifecycleChange("active");
    },
  };
}

test("a locked app shares no file", async () => {
  const { fileTransfer, shareFile, lockApp } = await createUnlockedApp();
  lockApp();

  await expect(shareFile()).rejects.toThrow('status "locked"');
  expect(fileTransfer.sharedFiles).toEqual([]);
});

test("an app in the background shares no file, because it can resume locked", async () => {
  const { appLock, shareFile } = await createUnlockedApp();
  appLock.handleLifecycleChange("background");

  await expect(shareFile()).rejects.toThrow("isForeground false");
});

test("locking deletes the file of an open share sheet", async () => {
  const { fileTransfer, shareFile, lockApp } = await createUnlockedApp();
  const pendingShare = shareFile();
  expect(fileTransfer.temporaryFileNames.size).toBe(1);

  lockApp();
  await pendingShare;

  expect(fileTransfer.temporaryFileNames.size).toBe(0);
});

test("locking keeps the file of a closed share sheet, which its target can still read", async () => {
  const { fileTransfer, shareFile, lockApp } = await createUnlockedApp();
  await shareFile();

  lockApp();

  expect(fileTransfer.temporaryFileNames.size).toBe(1);
});
