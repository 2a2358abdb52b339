import { expect, test } from "vitest";
import { findMatchingGoalIdea } from "./goalMatching";

test("sourceIdeaId takes precedence over the title", () => {
  const idea = findMatchingGoalIdea({ title: "Pass my exams", sourceIdeaId: "g-six-books" });
  expect(idea?.id).toBe("g-six-books");
});

test.each([
  ["Pass my exams", "g-exams"],
  ["Run a 5K!", "g-first-5k"],
  ["Read 20 books", "g-six-books"],
  ["Record an older person’s stories", "g-family-stories"],
])("the title %j matches %s", (title, expectedId) => {
  expect(findMatchingGoalIdea({ title, sourceIdeaId: null })?.id).toBe(expectedId);
});

test.each(["Renew my passport", "Paint the kitchen", "Be better", "Exa", "🎉", "???"])(
  "the title %j matches no idea",
  (title) => {
    expect(findMatchingGoalIdea({ title, sourceIdeaId: null })).toBeUndefined();
  },
);
