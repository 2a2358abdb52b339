import { getBackupFailureReason } from "@ringlet/domain/backup/backupError";

function isTransientError(error: unknown): boolean {
  const reason = getBackupFailureReason(error);
  return reason === "offline" || reason === "timeout" || reason === "unavailable";
}

/** Repeats `operation` after a transient error, once for each entry of `retryDelaysMs`. */
export async function runWithRetries<Result>(
  retryDelaysMs: readonly number[],
  operation: (isRetry: boolean) => Promise<Result>,
): Promise<Result> {
  for (let attemptIndex = 0; ; attemptIndex++) {
    try {
      return await operation(attemptIndex > 0);
    } catch (error) {
      const delayMs = retryDelaysMs[attemptIndex];
      if (delayMs === undefined || !isTransientError(error)) throw error;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }
}
