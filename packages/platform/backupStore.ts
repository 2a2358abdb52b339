export type BackupMetadata = {
  /** The file id on the cloud drive. */
  id: string;
  /** An ISO 8601 datetime. */
  createdAt: string;
  sizeBytes: number;
  encrypted: boolean;
};

export type TransferOptions = {
  /** `progress` is the transferred fraction, from 0 to 1. */
  onProgress?(progress: number): void;
};

export type UploadOptions = TransferOptions & { encrypted: boolean };

/** The app's hidden directory on the user's cloud drive. A known failure is a `BackupError`. */
export type BackupStore = {
  /** Returns every backup, newest first. */
  list(): Promise<BackupMetadata[]>;
  /** Creates one new file, and never modifies an existing one. `bytes` must not be empty. */
  upload(bytes: Uint8Array, options: UploadOptions): Promise<BackupMetadata>;
  /** Is permanent. Also resolves when no backup has `id`. */
  delete(id: string): Promise<void>;
  download(id: string, options?: TransferOptions): Promise<Uint8Array>;
};
