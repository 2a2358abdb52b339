import type { FileTransfer } from "@ringlet/platform/fileTransfer";

function showFileChooser(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.addEventListener("change", () => resolve(input.files?.[0]));
    input.addEventListener("cancel", () => resolve(undefined));
    input.click();
  });
}

/** Picks by upload and shares by download. Neither leaves a temporary file. */
export const browserFileTransfer: FileTransfer = {
  async pickFile() {
    const file = await showFileChooser();
    if (!file) return null;
    return {
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      deleteCopy: () => {},
    };
  },

  async shareFile(fileName, bytes) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: "application/json" }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  deleteTemporaryFiles: async () => {},
};
