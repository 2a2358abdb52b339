import type { LocalDate } from "@ringlet/domain/dates/localDate";
import { addPeriods } from "@ringlet/domain/dates/period";
import type { GoalTemplate } from "@ringlet/domain/goals/goalTemplate";
import type { Habit } from "@ringlet/domain/habits/habitSchema";
import { getIdeaHue } from "./catalog";
import type { GoalIdea } from "./ideaSchema";

/** Includes every milestone, and only the supporting habits that are already in `activeHabits`. */
export function createGoalTemplate(
  idea: GoalIdea,
  startDate: LocalDate,
  activeHabits: readonly Habit[],
) {
  return {
    title: idea.name,
    icon: idea.icon,
    hue: getIdeaHue(idea),
    dueDate: addPeriods("week", startDate, idea.weeks),
    sourceIdeaId: idea.id,
    milestoneTitles: idea.milestones,
    habitIdeaIds: idea.habitIds.filter((habitIdeaId) =>
      activeHabits.some(({ sourceIdeaId }) => sourceIdeaId === habitIdeaId),
    ),
  } satisfies GoalTemplate;
}
