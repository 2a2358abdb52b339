import type { Goal } from "./goalSchema";

/** The initial values of the goal editor, from an idea or a search. */
export type GoalTemplate = Partial<
  Pick<Goal, "title" | "icon" | "hue" | "dueDate" | "sourceIdeaId">
> & {
  milestoneTitles?: string[];
  /** Habit ideas that are added as supporting habits in the same save. */
  habitIdeaIds?: string[];
};
