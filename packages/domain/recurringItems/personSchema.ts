import { z } from "zod";
import { hueSchema, iconNameSchema } from "../appearance/appearanceSchema";
import { baseItemSchema } from "../items/baseItemSchema";
import { createRequiredTextSchema, localDateSchema } from "../records/fieldSchemas";

export const personSchema = baseItemSchema.extend({
  kind: z.literal("person"),
  nickname: createRequiredTextSchema(30),
  everyDays: z.int().min(1).max(365),
  initialDoneDate: localDateSchema.nullable().default(null),
  icon: iconNameSchema.default("phone"),
  hue: hueSchema.default("rose"),
});
export type Person = z.infer<typeof personSchema>;
