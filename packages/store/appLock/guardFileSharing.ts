import type { Services } from "@ringlet/platform/services";
import type { AppLock } from "./createAppLock";

/**
 * The system's share sheet is drawn above the lock screen. In the returned services, `shareFile`
 * rejects while the lock hides the content, and its file is deleted if the app locks meanwhile.
 */
export function guardFileSharing(services: Services, appLock: AppLock): Services {
  const { fileTransfer } = services;

  async function shareFile(fileName: string, bytes: Uint8Array) {
    const { status, isForeground } = appLock.getState();
    const isAllowed = status === "off" || (status === "unlocked" && isForeground);
    if (!isAllowed) {
      throw new Error(`Cannot share with lock status "${status}" and isForeground ${isForeground}`);
    }

    const unsubscribe = appLock.subscribe(() => {
      if (appLock.getState().status === "locked") fileTransfer.deleteTemporaryFiles();
    });
    await fileTransfer.shareFile(fileName, bytes).finally(unsubscribe);
  }

  return { ...services, fileTransfer: { ...fileTransfer, shareFile } };
}
