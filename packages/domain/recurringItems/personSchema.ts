import { z } from "zod";
import { hueSchema, iconNameSchema } from "../appearance/appearanceSchema";
import { baseItemSchema } from "../items/baseItemSchema";
import { initialDoneDateSchema, intervalLengthSchema } from "../items/intervalFieldSchemas";
import { createRequiredTextSchema } from "../records/fieldSchemas";

/** The fields that the person editor saves. */
export const personDraftSchema = z.object({
  nickname: createRequiredTextSchema(30),
  everyDays: intervalLengthSchema,
  initialDoneDate: initialDoneDateSchema,
  icon: iconNameSchema.default("phone"),
  hue: hueSchema.default("rose"),
});
export type PersonDraft = z.infer<typeof personDraftSchema>;

export const personSchema = baseItemSchema.extend({
  ...personDraftSchema.shape,
  kind: z.literal("person"),
});
export type Person = z.infer<typeof personSchema>;
