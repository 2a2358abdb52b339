import { goalDraftSchema } from "@ringlet/domain/goals/goalDraft";
import { MAX_MILESTONE_TITLE_LENGTH } from "@ringlet/domain/goals/milestoneSchema";
import { createOptionalTextSchema } from "@ringlet/domain/records/fieldSchemas";
import type { UseFormReturn } from "react-hook-form";
import type { z } from "zod";

export const goalFormSchema = goalDraftSchema.extend({
  /** Typed but not yet added. Save appends it to `milestones`. */
  pendingMilestoneTitle: createOptionalTextSchema(MAX_MILESTONE_TITLE_LENGTH),
});
export type GoalFormValues = z.infer<typeof goalFormSchema>;

export type GoalForm = UseFormReturn<GoalFormValues, unknown, GoalFormValues>;
