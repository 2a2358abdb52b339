import type { HabitDraft } from "@ringlet/domain/habits/habitSchema";
import { getItemName, type Item } from "@ringlet/domain/items/itemSchema";
import { describeDuration } from "@ringlet/i18n/describeDuration";
import { describeSchedule } from "@ringlet/i18n/describeSchedule";
import type { Formatters } from "@ringlet/i18n/formatters";
import { i18n } from "@ringlet/i18n/i18n";
import { joinDetails } from "@ringlet/i18n/joinDetails";
import { findHabitIdea, getIdeaTitle } from "@ringlet/ideas/catalog";
import { getWeeklyMinutes } from "@ringlet/ideas/habitLevels";
import type { Collection, HabitIdea, HabitLevel, Idea } from "@ringlet/ideas/ideaSchema";
import type { IdeaRecommendation } from "@ringlet/ideas/recommendations";
import { listCollectionIdeas } from "@ringlet/ideas/relatedIdeas";

const t = i18n.getFixedT(null, "ideas");

/** "3 times a week · 3 min" for a habit's Easy level, or "8 weeks · 5 milestones". */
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

/** "3 times a week · about 9 min a week". */
export function describeHabitLevel(level: HabitLevel, formatters: Formatters): string {
  const weeklyMinutes = getWeeklyMinutes(level);
  return joinDetails(
    describeSchedule(level, formatters),
    weeklyMinutes < 1
      ? t("habit.weeklyTimeUnderMinute")
      : t("habit.weeklyTime", { duration: describeDuration(Math.round(weeklyMinutes)) }),
  );
}

/** "Starts as “Read two pages” · 3 times a week". A goal creates the habit without its editor. */
export function describeSupportingHabit({ easy }: HabitIdea, formatters: Formatters): string {
  return joinDetails(t("habit.easyName", { name: easy.name }), describeSchedule(easy, formatters));
}

/** "The Easy level of “Read a few pages”", or undefined when `draft` is not from an idea. */
export function describeDraftLevel(draft: Partial<HabitDraft> = {}): string | undefined {
  const idea = findHabitIdea(draft.sourceIdeaId ?? null);
  if (!idea || !draft.ideaLevel) return undefined;
  return t("habit.draftLevel", { level: t(`levels.${draft.ideaLevel}`), title: idea.title });
}

/** "As “Read two pages”", or the location of `item` when it is archived or has the idea's title. */
export function describeAddedIdea(idea: Idea, item: Item): string {
  if (item.archived) return t("row.location.archive");
  const name = getItemName(item);
  return name === getIdeaTitle(idea) ? t(`row.location.${idea.kind}`) : t("row.addedAs", { name });
}

function describeIdeaDuration(idea: Idea): string {
  return idea.kind === "habit"
    ? describeDuration(idea.easy.minutes)
    : t("counts.weeks", { count: idea.weeks });
}
