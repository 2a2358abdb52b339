import { createHash } from "node:crypto";

/** Returns deterministic bytes with no repeating pattern, so that a misplaced chunk is detected. */
export function buildFileBytes(sizeBytes: number): Uint8Array {
  return new Uint8Array(createHash("shake256", { outputLength: sizeBytes }).digest());
}

/** `toEqual` takes seconds on a large array, so tests compare digests. */
export function getDigest(bytes: Uint8Array): string {
  return createHash("sha256").update(bytes).digest("hex");
}
