import { z } from "zod";

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;

export const pinSchema = z.string().regex(/^\d+$/).min(MIN_PIN_LENGTH).max(MAX_PIN_LENGTH);

const pinConfigSchema = z.object({
  method: z.literal("pin"),
  pinHash: z.string(),
  /** The number of attempts since the last correct PIN. */
  failedAttemptCount: z.int().min(0),
  /** The timestamp before which no attempt is accepted. */
  lockoutDeadline: z.number().nullable(),
});
export type PinConfig = z.infer<typeof pinConfigSchema>;

/** The value of the `appLock` secret. The lock is on exactly when that secret exists. */
export const lockConfigSchema = z.discriminatedUnion("method", [
  z.object({ method: z.literal("device") }),
  pinConfigSchema,
]);
export type LockConfig = z.infer<typeof lockConfigSchema>;
