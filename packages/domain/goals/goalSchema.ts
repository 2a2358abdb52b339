import { z } from "zod";
import { hueSchema, iconNameSchema } from "../appearance/appearanceSchema";
import { baseItemSchema } from "../items/baseItemSchema";
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  dateTimeSchema,
  idSchema,
  localDateSchema,
} from "../records/fieldSchemas";

export const goalSchema = baseItemSchema.extend({
  kind: z.literal("goal"),
  title: createRequiredTextSchema(80),
  note: createOptionalTextSchema(1000).default(null),
  dueDate: localDateSchema.nullable().default(null),
  doneAt: dateTimeSchema.nullable().default(null),
  icon: iconNameSchema.default("flag"),
  hue: hueSchema.default("amber"),
  supportingHabitIds: z.array(idSchema).default([]),
});
export type Goal = z.infer<typeof goalSchema>;
