import { z } from "zod";
import { createRequiredTextSchema, dateTimeSchema, idSchema } from "../records/fieldSchemas";

export const MAX_MILESTONE_TITLE_LENGTH = 120;

export const milestoneSchema = z.object({
  id: idSchema,
  goalId: idSchema,
  title: createRequiredTextSchema(MAX_MILESTONE_TITLE_LENGTH),
  order: z.int(),
  doneAt: dateTimeSchema.nullable().default(null),
});
export type Milestone = z.infer<typeof milestoneSchema>;
