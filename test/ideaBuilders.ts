import type { Habit, IdeaLevel } from "@ringlet/domain/habits/habitSchema";
import { findHabitIdea } from "@ringlet/ideas/catalog";
import { createHabitDraft } from "@ringlet/ideas/habitLevels";
import { buildHabit } from "./builders";

/** Returns the habit that adding the idea `ideaId` at `level` creates. */
export function buildIdeaHabit(
  ideaId: string,
  level: IdeaLevel = "easy",
  overrides: Partial<Habit> = {},
): Habit {
  const idea = findHabitIdea(ideaId);
  if (!idea) throw new Error(`No habit idea has the id "${ideaId}"`);
  return buildHabit({ ...createHabitDraft(idea, level), id: `habit-${ideaId}`, ...overrides });
}
