/** A temporary copy of the file that the user chose. */
export type PickedFile = {
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  deleteCopy(): void;
};

export type FileTransfer = {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Shares `bytes` as a JSON file. Resolves in the same way whether the user shares or cancels. */
  shareFile(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Deletes every copy that `pickFile` and `shareFile` have left on the device. */
  deleteTemporaryFiles(): Promise<void>;
};
