import type { Goal } from "@ringlet/domain/goals/goalSchema";
import { findGoalIdea, GOAL_IDEAS } from "./catalog";
import type { GoalIdea } from "./ideaSchema";
import { splitContentWords } from "./search/terms";
import { GENERIC_WORDS } from "./search/wordClasses";

const INTEGER = /^\d+$/;

const GOAL_IDEA_TEXTS = GOAL_IDEAS.map((idea) => ({
  idea,
  text: `${idea.name} ${idea.keywords.join(" ")}`.toLowerCase().replaceAll("’", ""),
}));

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

  // The substring test rejects most ideas, so only the remaining texts are split into words.
  return GOAL_IDEA_TEXTS.filter(({ text }) => topicWords.every((word) => text.includes(word)))
    .map(({ idea, text }) => ({
      idea,
      matchedWords: splitContentWords(text).filter((word) => titleWords.includes(word)),
    }))
    .filter(({ matchedWords }) => topicWords.every((word) => matchedWords.includes(word)))
    .sort((left, right) => right.matchedWords.length - left.matchedWords.length)
    .at(0)?.idea;
}
