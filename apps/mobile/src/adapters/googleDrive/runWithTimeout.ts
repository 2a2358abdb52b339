import { BackupError } from "@ringlet/domain/backup/backupError";

/** Rejects after `timeoutMs`, even when `operation` ignores its abort signal. */
export function runWithTimeout<Result>(
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();

  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      reject(new BackupError("timeout", `The request exceeded timeoutMs ${timeoutMs}`));
      controller.abort();
    }, timeoutMs);
    operation(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}
