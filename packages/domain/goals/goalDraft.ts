import { z } from "zod";
import { idSchema } from "../records/fieldSchemas";
import { type Goal, goalSchema } from "./goalSchema";
import type { GoalTemplate } from "./goalTemplate";
import { type Milestone, milestoneSchema } from "./milestoneSchema";

const milestoneDraftSchema = milestoneSchema.pick({ id: true, title: true });
export type MilestoneDraft = z.infer<typeof milestoneDraftSchema>;

/** The fields that the goal editor saves. It has no `doneAt`, so an edit cannot overwrite one. */
export const goalDraftSchema = goalSchema
  .omit({ id: true, kind: true, createdAt: true, archived: true, doneAt: true })
  .extend({
    milestones: z.array(milestoneDraftSchema).default([]),
    /** Habit ideas that become supporting habits when the draft is saved. */
    habitIdeaIds: z.array(idSchema).default([]),
  });
export type GoalDraft = z.infer<typeof goalDraftSchema>;

/** Titles are not validated here, so that the editor can show an invalid one with its error. */
export function createDraftFromTemplate(
  { title = "", milestoneTitles = [], ...fields }: GoalTemplate,
  createId: () => string,
): GoalDraft {
  return {
    ...goalDraftSchema.omit({ title: true }).parse(fields),
    title,
    milestones: milestoneTitles.map((milestoneTitle) => ({
      id: createId(),
      title: milestoneTitle,
    })),
  };
}

export function createDraftFromGoal(goal: Goal, milestones: readonly Milestone[]): GoalDraft {
  return goalDraftSchema.parse({ ...goal, milestones });
}
