import { z } from "zod";
import { createOptionalTextSchema, idSchema, localDateSchema } from "../records/fieldSchemas";

export const MAX_NOTE_LENGTH = 1000;

export const MOODS = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof MOODS)[number];

export const checkInSchema = z.object({
  id: idSchema,
  /** Unique among check-ins. */
  date: localDateSchema,
  mood: z.literal(MOODS),
  note: createOptionalTextSchema(MAX_NOTE_LENGTH).default(null),
});
export type CheckIn = z.infer<typeof checkInSchema>;
