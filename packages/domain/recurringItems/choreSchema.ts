import { z } from "zod";
import { hueSchema, iconNameSchema } from "../appearance/appearanceSchema";
import { baseItemSchema } from "../items/baseItemSchema";
import { initialDoneDateSchema, intervalLengthSchema } from "../items/intervalFieldSchemas";
import { createRequiredTextSchema } from "../records/fieldSchemas";

export const intervalUnitSchema = z.enum(["day", "week", "month"]);

/** The fields that the chore editor saves. */
export const choreDraftSchema = z.object({
  title: createRequiredTextSchema(80),
  everyN: intervalLengthSchema,
  unit: intervalUnitSchema,
  initialDoneDate: initialDoneDateSchema,
  reminder: z.boolean().default(false),
  icon: iconNameSchema.default("repeat"),
  hue: hueSchema.default("amber"),
  sourceIdeaId: baseItemSchema.shape.sourceIdeaId,
});
export type ChoreDraft = z.infer<typeof choreDraftSchema>;

export const choreSchema = baseItemSchema.extend({
  ...choreDraftSchema.shape,
  kind: z.literal("chore"),
});
export type Chore = z.infer<typeof choreSchema>;
