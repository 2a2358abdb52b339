import type { AccessTokenProvider } from "./driveAuthorization";

/** The smallest upload chunk that Drive accepts. Downloads use ranges of the same size. */
export const CHUNK_SIZE_BYTES = 256 * 1024;

export const DRIVE_TIMING = {
  requestTimeoutMs: 15_000,
  /** Applies to each chunk, so a transfer of any size succeeds at about 24 kbit/s or more. */
  chunkTimeoutMs: 90_000,
  retryDelaysMs: [1000, 2000, 4000],
};

export type DriveConfig = typeof DRIVE_TIMING & {
  /** The origin of the API, without a trailing slash. */
  baseUrl: string;
  tokenProvider: AccessTokenProvider;
};
