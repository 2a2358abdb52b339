import fc from "fast-check";
import { expect, test } from "vitest";
import { pinSchema } from "./lockConfigSchema";
import {
  createPinConfig,
  getLockoutSeconds,
  recordFailedAttempt,
  shouldLockOnResume,
} from "./lockRules";

const TIMESTAMP = Date.parse("2027-10-14T10:00:00Z");

test.each([
  [-1, true],
  [0, false],
  [59_999, false],
  [60_000, true],
])("shouldLockOnResume after %i ms is %s", (elapsedMs, expected) => {
  expect(shouldLockOnResume(TIMESTAMP, TIMESTAMP + elapsedMs)).toBe(expected);
});

test.each([
  [4, 0],
  [5, 30],
  [6, 30],
])("failed attempt %i starts a lockout of %i s", (attemptNumber, expectedSeconds) => {
  const config = { ...createPinConfig("hash"), failedAttemptCount: attemptNumber - 1 };

  const failedConfig = recordFailedAttempt(config, TIMESTAMP);

  expect(getLockoutSeconds(failedConfig, TIMESTAMP)).toBe(expectedSeconds);
});

test("a lockout lasts 0 to 30 s at any clock value", () => {
  const config = { ...createPinConfig("hash"), lockoutDeadline: TIMESTAMP };

  fc.assert(
    fc.property(fc.integer(), (offsetMs) => {
      const lockoutSeconds = getLockoutSeconds(config, TIMESTAMP + offsetMs);
      expect(lockoutSeconds).toBeGreaterThanOrEqual(0);
      expect(lockoutSeconds).toBeLessThanOrEqual(30);
    }),
  );
});

test.each([
  ["0000", true],
  ["12345678", true],
  ["123", false],
  ["123456789", false],
  ["12a4", false],
])("the validity of PIN %s is %s", (pin, expected) => {
  expect(pinSchema.safeParse(pin).success).toBe(expected);
});
