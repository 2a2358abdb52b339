import { describeDuration } from "@ringlet/i18n/describeDuration";
import { describeSchedule } from "@ringlet/i18n/describeSchedule";
import type { Formatters } from "@ringlet/i18n/formatters";
import { i18n } from "@ringlet/i18n/i18n";
import { joinDetails } from "@ringlet/i18n/joinDetails";
import { getWeeklyMinutes } from "@ringlet/ideas/habitLevels";
import type { Collection, HabitLevel, Idea } from "@ringlet/ideas/ideaSchema";
import type { IdeaRecommendation } from "@ringlet/ideas/recommendations";
import { listCollectionIdeas } from "@ringlet/ideas/relatedIdeas";

const t = i18n.getFixedT(null, "ideas");

/** "3 days a week · 3 min" for a habit's Easy level, or "8 weeks · 5 milestones". */
export function describeIdea(idea: Idea, formatters: Formatters): string {
  return idea.kind === "habit"
    ? joinDetails(describeSchedule(idea.easy, formatters), describeIdeaDuration(idea))
    : joinDetails(
        describeIdeaDuration(idea),
        t("counts.milestones", { count: idea.milestones.length }),
      );
}

export function describeCollection(collection: Collection): string {
  return describeIdeaCounts(listCollectionIdeas(collection));
}

/** "5 habits · 2 goals". */
export function describeIdeaCounts(ideas: Idea[]): string {
  const habitCount = ideas.filter(({ kind }) => kind === "habit").length;
  const goalCount = ideas.length - habitCount;
  return joinDetails(
    habitCount > 0 && t("counts.habits", { count: habitCount }),
    goalCount > 0 && t("counts.goals", { count: goalCount }),
  );
}

/** "2 min · an easy one to start with". */
export function describeRecommendation(recommendation: IdeaRecommendation): string {
  return joinDetails(
    describeIdeaDuration(recommendation.idea),
    recommendation.reason === "supportsGoal"
      ? t("recommendations.supportsGoal", { goalTitle: recommendation.goalTitle })
      : t(`recommendations.${recommendation.reason}`),
  );
}

/** "3 days a week · about 9 min a week". */
export function describeHabitLevel(level: HabitLevel, formatters: Formatters): string {
  const weeklyMinutes = getWeeklyMinutes(level);
  return joinDetails(
    describeSchedule(level, formatters),
    weeklyMinutes < 1
      ? t("habit.weeklyTimeUnderMinute")
      : t("habit.weeklyTime", { duration: describeDuration(Math.round(weeklyMinutes)) }),
  );
}

function describeIdeaDuration(idea: Idea): string {
  return idea.kind === "habit"
    ? describeDuration(idea.easy.minutes)
    : t("counts.weeks", { count: idea.weeks });
}
