import { readFileSync } from "node:fs";
import path from "node:path";
import { BUNDLE_DIRECTORY } from "./directories";

export const PLATFORMS = ["ios", "android"] as const;

type Platform = (typeof PLATFORMS)[number];
type ExportMetadata = { fileMetadata: Record<Platform, { bundle: string }> };
type SourceMap = { sources: string[]; sourcesContent: (string | null)[] };

function readExportFile(filePath: string): Buffer {
  return readFileSync(path.join(BUNDLE_DIRECTORY, filePath));
}

/** Reads the output of `npm run build:native`. In `filePath`, "/" is the repository root. */
export function readBundle(platform: Platform) {
  const metadata: ExportMetadata = JSON.parse(readExportFile("metadata.json").toString());
  const bundlePath = metadata.fileMetadata[platform].bundle;
  const sourceMap: SourceMap = JSON.parse(readExportFile(`${bundlePath}.map`).toString());

  return {
    bytes: readExportFile(bundlePath),
    modules: sourceMap.sources.map((filePath, index) => ({
      filePath,
      source: sourceMap.sourcesContent[index] ?? "",
    })),
  };
}
