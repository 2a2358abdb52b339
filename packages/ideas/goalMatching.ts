import type { Goal } from "@ringlet/domain/goals/goalSchema";
import { findGoalIdea, GOAL_IDEAS } from "./catalog";
import type { GoalIdea } from "./ideaSchema";
import { splitContentWords } from "./search/terms";
import { GENERIC_WORDS } from "./search/wordClasses";

const INTEGER = /^\d+$/;

/**
 * Returns the idea that `goal` was created from, or else the closest idea whose name and keywords
 * contain every topic word of its title. It is stricter than search, because the result is shown
 * as a statement about the user's goal.
 */
export function findMatchingGoalIdea(
  goal: Pick<Goal, "title" | "sourceIdeaId">,
): GoalIdea | undefined {
  if (goal.sourceIdeaId !== null) return findGoalIdea(goal.sourceIdeaId);

  const titleWords = splitContentWords(goal.title);
  const topicWords = titleWords.filter((word) => !GENERIC_WORDS.has(word) && !INTEGER.test(word));
  if (topicWords.length === 0) return undefined;

  const countMatches = (idea: GoalIdea) =>
    listIdeaWords(idea).filter((word) => titleWords.includes(word)).length;
  return GOAL_IDEAS.filter((idea) => topicWords.every((word) => listIdeaWords(idea).includes(word)))
    .sort((left, right) => countMatches(right) - countMatches(left))
    .at(0);
}

const ideaWordsCache = new Map<string, string[]>();

function listIdeaWords({ id, name, keywords }: GoalIdea): string[] {
  const words = ideaWordsCache.get(id) ?? splitContentWords([name, ...keywords].join(" "));
  ideaWordsCache.set(id, words);
  return words;
}
