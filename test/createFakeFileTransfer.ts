import type { PickedFile } from "@ringlet/platform/fileTransfer";

const PICKED_FILE_NAME = "picked-file";

/** Records shared files, and keeps their temporary copies as Android does. */
export function createFakeFileTransfer() {
  const sharedFiles: { fileName: string; bytes: Uint8Array }[] = [];
  const temporaryFileNames = new Set<string>();
  /** Each call of `pickFile` takes the first element. With none, the user cancels. */
  const pickerQueue: Uint8Array[] = [];

  return {
    sharedFiles,
    temporaryFileNames,
    pickerQueue,
    async pickFile(): Promise<PickedFile | null> {
      const bytes = pickerQueue.shift();
      if (!bytes) return null;
      temporaryFileNames.add(PICKED_FILE_NAME);
      return {
        sizeBytes: bytes.length,
        readBytes: async () => bytes,
        deleteCopy: () => void temporaryFileNames.delete(PICKED_FILE_NAME),
      };
    },
    async shareFile(fileName: string, bytes: Uint8Array) {
      temporaryFileNames.add(fileName);
      sharedFiles.push({ fileName, bytes });
    },
    deleteTemporaryFiles: async () => temporaryFileNames.clear(),
  };
}
