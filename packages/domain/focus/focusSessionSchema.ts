import { z } from "zod";
import { dateTimeSchema, idSchema, localDateSchema } from "../records/fieldSchemas";

export const focusSessionSchema = z.object({
  id: idSchema,
  /** The local date of `startAt`, on which the session counts. */
  date: localDateSchema,
  kind: z.enum(["focus", "break"]),
  state: z.enum(["running", "paused", "done"]),
  startAt: dateTimeSchema,
  /** Set exactly when `state` is "done". */
  endAt: dateTimeSchema.nullable().default(null),
  /** The total of the pauses that have ended. */
  pausedMs: z.int().min(0),
  /** Set exactly when `state` is "paused". */
  pausedAt: dateTimeSchema.nullable().default(null),
  plannedDurationMs: z.int().min(1),
});
export type FocusSession = z.infer<typeof focusSessionSchema>;
