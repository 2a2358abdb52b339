import type { FileTransfer } from "@ringlet/platform/fileTransfer";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

const SHARE_DIRECTORY_NAME = "SharedFiles";

/** The cache directory into which expo-document-picker copies the chosen file. */
const PICKER_DIRECTORY_NAME = "DocumentPicker";

function deleteCacheDirectory(directoryName: string): void {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
}

export const fileTransfer: FileTransfer = {
  async pickFile() {
    // Providers report various MIME types for a JSON file, so the picker is given no filter.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      sizeBytes: file.size,
      readBytes: () => file.bytes(),
      deleteCopy: () => deleteCacheDirectory(PICKER_DIRECTORY_NAME),
    };
  },

  async shareFile(fileName, bytes) {
    deleteCacheDirectory(SHARE_DIRECTORY_NAME);
    const file = new File(Paths.cache, SHARE_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
    // An Android share target can read the file after `shareAsync` has resolved, so there it
    // remains until the next call of `shareFile` or `deleteTemporaryFiles`.
    if (Platform.OS === "ios") deleteCacheDirectory(SHARE_DIRECTORY_NAME);
  },

  async deleteTemporaryFiles() {
    deleteCacheDirectory(SHARE_DIRECTORY_NAME);
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
  },
};
