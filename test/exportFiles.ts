import { readFileSync } from "node:fs";
import path from "node:path";
import { openEncryptedFile, openImportFile } from "@ringlet/store/dataTransfer/openImportFile";
import { createProgressReporter } from "@ringlet/store/dataTransfer/progress";
import { createTestServices } from "./createTestServices";
import minimalExport from "./fixtures/minimalExport.json";

/** The passphrase of `version1EncryptedExport.json`. */
export const FIXTURE_PASSPHRASE = "correct horse battery";

/** One or two records of each kind, without any optional field that Ringlet itself adds. */
export const MINIMAL_DATA = minimalExport.data;

export function readFixture(fileName: string): Buffer {
  return readFileSync(path.join(__dirname, "fixtures", fileName));
}

export function encodeJson(value: unknown): Buffer {
  return Buffer.from(JSON.stringify(value));
}

export function decodeJson(bytes: Uint8Array = Buffer.alloc(0)) {
  return JSON.parse(Buffer.from(bytes).toString());
}

/** Returns a plain export file of `MINIMAL_DATA`, with the fields of `overrides` replaced. */
export function buildExportBytes(overrides: Record<string, unknown> = {}): Buffer {
  return encodeJson({ ...minimalExport, data: { ...MINIMAL_DATA, ...overrides } });
}

/** Validates a plain or encrypted file, as the import flow does before its preview. */
export async function openFileBytes(bytes: Uint8Array, passphrase = FIXTURE_PASSPHRASE) {
  const services = createTestServices();
  const file = await openImportFile(services, bytes, createProgressReporter());
  if (file.format === "ringlet") return file;
  return openEncryptedFile(services, file, passphrase, createProgressReporter());
}
