import { MAX_HABIT_NAME_LENGTH } from "@ringlet/domain/habits/habitSchema";

const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Returns `query` on one line, truncated to a length that the habit and goal editors accept. */
export function createNameFromQuery(query: string): string {
  return query
    .trim()
    .replace(/\s+/g, " ")
    .slice(0, MAX_HABIT_NAME_LENGTH)
    .replace(TRAILING_HIGH_SURROGATE, "")
    .trimEnd();
}
