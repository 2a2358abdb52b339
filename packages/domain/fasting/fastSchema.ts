import { z } from "zod";
import { dateTimeSchema, idSchema, localDateSchema } from "../records/fieldSchemas";

export const fastSchema = z.object({
  id: idSchema,
  /** The local date of `startAt` when the fast was recorded. */
  date: localDateSchema,
  startAt: dateTimeSchema,
  endAt: dateTimeSchema.nullable().default(null),
});
export type Fast = z.infer<typeof fastSchema>;
export type EndedFast = Fast & { endAt: string };

export function isEndedFast(fast: Fast): fast is EndedFast {
  return fast.endAt !== null;
}
