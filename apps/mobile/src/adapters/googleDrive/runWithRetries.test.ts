import { BackupError } from "@ringlet/domain/backup/backupError";
import { expect, onTestFinished, test, vi } from "vitest";
import { DRIVE_TIMING } from "./driveConfig";
import { runWithRetries } from "./runWithRetries";

test("the delay doubles between attempts", async () => {
  vi.useFakeTimers({ now: 0 });
  onTestFinished(() => void vi.useRealTimers());
  const attemptTimestamps: number[] = [];

  const result = runWithRetries(DRIVE_TIMING.retryDelaysMs, async () => {
    attemptTimestamps.push(Date.now());
    throw new BackupError("unavailable", "The status is 429");
  });
  await Promise.allSettled([result, vi.runAllTimersAsync()]);

  expect(attemptTimestamps).toEqual([0, 1000, 3000, 7000]);
});
