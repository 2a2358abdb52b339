import type { PinConfig } from "./lockConfigSchema";

const BACKGROUND_TIMEOUT_MS = 60_000;
const MAX_FAILED_ATTEMPTS = 5;
const LOCKOUT_DURATION_MS = 30_000;

/** A `resumedAt` before `backgroundedAt` means that the clock was set backwards. */
export function shouldLockOnResume(backgroundedAt: number, resumedAt: number): boolean {
  return resumedAt < backgroundedAt || resumedAt - backgroundedAt >= BACKGROUND_TIMEOUT_MS;
}

export function createPinConfig(pinHash: string): PinConfig {
  return { method: "pin", pinHash, failedAttemptCount: 0, lockoutDeadline: null };
}

/** Attempt `MAX_FAILED_ATTEMPTS` and every later one starts a lockout. */
export function recordFailedAttempt(config: PinConfig, timestamp: number): PinConfig {
  const failedAttemptCount = config.failedAttemptCount + 1;
  const lockoutDeadline =
    failedAttemptCount >= MAX_FAILED_ATTEMPTS ? timestamp + LOCKOUT_DURATION_MS : null;
  return { ...config, failedAttemptCount, lockoutDeadline };
}

/** Returns at most one lockout's duration, however far the clock was set backwards. */
export function getLockoutSeconds({ lockoutDeadline }: PinConfig, timestamp: number): number {
  if (lockoutDeadline === null || timestamp >= lockoutDeadline) return 0;
  return Math.ceil(Math.min(lockoutDeadline - timestamp, LOCKOUT_DURATION_MS) / 1000);
}
