import { findGoalIdea, findHabitIdea, GOAL_IDEAS } from "./catalog";
import type { Collection, GoalIdea, HabitIdea } from "./ideaSchema";

export function getCollectionIdeas({ ideaIds }: Collection) {
  return {
    habits: ideaIds.flatMap((ideaId) => findHabitIdea(ideaId) ?? []),
    goals: ideaIds.flatMap((ideaId) => findGoalIdea(ideaId) ?? []),
  };
}

export function listSupportingHabitIdeas({ habitIds }: GoalIdea): HabitIdea[] {
  return habitIds.flatMap((ideaId) => findHabitIdea(ideaId) ?? []);
}

export function listSupportedGoalIdeas({ id }: HabitIdea): GoalIdea[] {
  return GOAL_IDEAS.filter(({ habitIds }) => habitIds.includes(id));
}
