export type BackupFailureReason =
  | "offline"
  | "timeout"
  /** The service is rate limiting or failing. */
  | "unavailable"
  /** The user must sign in again. */
  | "unauthorized"
  | "forbidden"
  | "quotaExceeded"
  | "notFound"
  | "tooLarge"
  | "unreadableKey"
  | "playServicesMissing"
  | "unknown";

/** A backup failure with a known cause. */
export class BackupError extends Error {
  readonly reason: BackupFailureReason;

  constructor(reason: BackupFailureReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "BackupError";
    this.reason = reason;
  }
}

export function getBackupFailureReason(error: unknown): BackupFailureReason {
  return error instanceof BackupError ? error.reason : "unknown";
}
