import { findGoalIdea, findHabitIdea, GOAL_IDEAS } from "./catalog";
import type { Collection, GoalIdea, HabitIdea, Idea } from "./ideaSchema";

export function listCollectionIdeas({ ideaIds }: Collection): Idea[] {
  return ideaIds.flatMap((ideaId) => findHabitIdea(ideaId) ?? findGoalIdea(ideaId) ?? []);
}

export function listSupportingHabitIdeas({ habitIds }: GoalIdea): HabitIdea[] {
  return habitIds.flatMap((ideaId) => findHabitIdea(ideaId) ?? []);
}

export function listSupportedGoalIdeas({ id }: HabitIdea): GoalIdea[] {
  return GOAL_IDEAS.filter(({ habitIds }) => habitIds.includes(id));
}
