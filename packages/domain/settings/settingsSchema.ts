import { z } from "zod";
import { lookSchema } from "../appearance/appearanceSchema";
import { idSchema } from "../records/fieldSchemas";

/** Every setting has a default, so data saved before a setting existed still loads. */
export const settingsSchema = z.object({
  look: lookSchema.default("playful"),
  tipsDismissed: z.array(idSchema).max(100).default([]),
  onboarded: z.boolean().default(false),
});
export type Settings = z.infer<typeof settingsSchema>;
