import { z } from "zod";
import { hueSchema, iconNameSchema } from "../appearance/appearanceSchema";
import { baseItemSchema } from "../items/baseItemSchema";
import { createRequiredTextSchema, localDateSchema } from "../records/fieldSchemas";

export const choreSchema = baseItemSchema.extend({
  kind: z.literal("chore"),
  title: createRequiredTextSchema(80),
  everyN: z.int().min(1).max(365),
  unit: z.enum(["day", "week", "month"]),
  initialDoneDate: localDateSchema.nullable().default(null),
  reminder: z.boolean().default(false),
  icon: iconNameSchema.default("repeat"),
  hue: hueSchema.default("amber"),
});
export type Chore = z.infer<typeof choreSchema>;
