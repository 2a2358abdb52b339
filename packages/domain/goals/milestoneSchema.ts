import { z } from "zod";
import { createRequiredTextSchema, dateTimeSchema, idSchema } from "../records/fieldSchemas";

export const milestoneSchema = z.object({
  id: idSchema,
  goalId: idSchema,
  title: createRequiredTextSchema(120),
  order: z.int(),
  doneAt: dateTimeSchema.nullable().default(null),
});
export type Milestone = z.infer<typeof milestoneSchema>;
