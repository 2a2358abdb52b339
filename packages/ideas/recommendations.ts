import type { LocalDate } from "@ringlet/domain/dates/localDate";
import type { Item } from "@ringlet/domain/items/itemSchema";
import { CATEGORIES } from "./catalog";
import { findMatchingGoalIdea } from "./goalMatching";
import type { Idea } from "./ideaSchema";
import { SITUATIONAL_IDEA_IDS } from "./situationalIdeas";

const RECOMMENDATION_COUNT = 3;
const MAX_EASY_START_MINUTES = 3;
const MAX_EASY_START_WEEKS = 4;
/** A category lists its most popular ideas first. Each group of this size ranks equally. */
const TIER_SIZE = 3;

export type IdeaRecommendation = { idea: Idea } & (
  | { reason: "supportsGoal"; goalTitle: string }
  | { reason: "easyStart" | "newCategory" }
);

/**
 * Returns up to three ideas of `kind` that no item was created from, each from a different
 * category. The result depends only on the arguments, so it is stable through a day.
 */
export function getIdeaRecommendations(
  items: readonly Item[],
  date: LocalDate,
  kind: Idea["kind"],
): IdeaRecommendation[] {
  const addedIdeaIds = new Set(items.map(({ sourceIdeaId }) => sourceIdeaId));
  const usedCategoryIds = CATEGORIES.filter(({ habits, goals }) =>
    [...habits, ...goals].some(({ id }) => addedIdeaIds.has(id)),
  ).map(({ id }) => id);
  const ideas = rankIdeas(kind, date).filter(({ id }) => !addedIdeaIds.has(id));
  const generalIdeas = ideas.filter(({ id }) => !SITUATIONAL_IDEA_IDS.includes(id));

  const goalCandidates = kind === "habit" ? listGoalCandidates(ideas, items) : [];
  const easyCandidates = generalIdeas
    .filter(isEasyStart)
    .map((idea): IdeaRecommendation => ({ idea, reason: "easyStart" }));
  const newCategoryCandidates = generalIdeas
    .filter(({ category }) => !usedCategoryIds.includes(category))
    .map((idea): IdeaRecommendation => ({ idea, reason: "newCategory" }));

  // One recommendation for each reason. Easy starts replace the reasons that have no candidate.
  return takeFirstCandidates([
    goalCandidates,
    easyCandidates,
    newCategoryCandidates,
    easyCandidates,
    easyCandidates,
  ]).slice(0, RECOMMENDATION_COUNT);
}

/** Takes from each list the first candidate whose category is not yet in the result. */
function takeFirstCandidates(candidateLists: IdeaRecommendation[][]): IdeaRecommendation[] {
  const recommendationsByCategory = new Map<string, IdeaRecommendation>();
  for (const candidates of candidateLists) {
    const candidate = candidates.find(({ idea }) => !recommendationsByCategory.has(idea.category));
    if (candidate) recommendationsByCategory.set(candidate.idea.category, candidate);
  }
  return [...recommendationsByCategory.values()];
}

function listGoalCandidates(ideas: Idea[], items: readonly Item[]): IdeaRecommendation[] {
  const openGoals = items
    .filter((item) => item.kind === "goal")
    .filter((goal) => !goal.archived && goal.doneAt === null)
    .map((goal) => ({ title: goal.title, habitIds: findMatchingGoalIdea(goal)?.habitIds ?? [] }));

  return ideas.flatMap((idea) => {
    const goal = openGoals.find(({ habitIds }) => habitIds.includes(idea.id));
    return goal ? [{ idea, reason: "supportsGoal", goalTitle: goal.title }] : [];
  });
}

function isEasyStart(idea: Idea): boolean {
  if (idea.kind === "goal") return idea.weeks <= MAX_EASY_START_WEEKS;
  return idea.easy.period === "week" && idea.easy.minutes <= MAX_EASY_START_MINUTES;
}

/** Orders the ideas of `kind` by tier, and shuffles each tier with `date` as the seed. */
function rankIdeas(kind: Idea["kind"], date: LocalDate): Idea[] {
  return CATEGORIES.flatMap(({ habits, goals }) =>
    (kind === "habit" ? habits : goals).map((idea, index) => ({
      idea,
      tier: Math.floor(index / TIER_SIZE),
      hash: hashText(`${date}/${idea.id}`),
    })),
  )
    .sort((left, right) => left.tier - right.tier || left.hash - right.hash)
    .map(({ idea }) => idea);
}

/** 32-bit FNV-1a. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (const character of text) hash = Math.imul(hash ^ character.charCodeAt(0), 0x01000193);
  return hash >>> 0;
}
