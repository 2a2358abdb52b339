import type { BackupMetadata, BackupStore } from "@ringlet/platform/backupStore";
import { z } from "zod";
import { downloadFile } from "./downloadFile";
import type { DriveConfig } from "./driveConfig";
import { driveFileSchema, FILE_FIELDS, parseResponseBody } from "./driveResponse";
import { runWithRetries } from "./runWithRetries";
import { sendDriveRequest } from "./sendDriveRequest";
import { uploadFile } from "./uploadFile";

const filePageSchema = z.object({
  files: z.array(driveFileSchema).default([]),
  nextPageToken: z.string().optional(),
});

/** A client for the application data folder of the Google Drive API, version 3. */
export function createDriveBackupStore(config: DriveConfig): BackupStore {
  const filesUrl = `${config.baseUrl}/drive/v3/files`;
  const getFileUrl = (id: string) => `${filesUrl}/${encodeURIComponent(id)}`;

  async function fetchPage(pageToken: string | undefined) {
    const query = new URLSearchParams({
      spaces: "appDataFolder",
      fields: `nextPageToken,files(${FILE_FIELDS})`,
      pageSize: "100",
    });
    if (pageToken) query.set("pageToken", pageToken);
    const response = await sendDriveRequest(config, { method: "GET", url: `${filesUrl}?${query}` });
    return parseResponseBody(response, filePageSchema);
  }

  return {
    async list() {
      const backups: BackupMetadata[] = [];
      let pageToken: string | undefined;
      // A short or empty page need not be the last one.
      do {
        const page = await runWithRetries(config.retryDelaysMs, () => fetchPage(pageToken));
        backups.push(...page.files);
        pageToken = page.nextPageToken;
      } while (pageToken);
      return backups.sort(
        (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt),
      );
    },
    upload: (bytes, options) => uploadFile(config, bytes, options),
    async delete(id) {
      await runWithRetries(config.retryDelaysMs, () =>
        sendDriveRequest(config, { method: "DELETE", url: getFileUrl(id), handledStatuses: [404] }),
      );
    },
    download: (id, options) => downloadFile(config, getFileUrl(id), options),
  };
}
