import { MAX_HABIT_NAME_LENGTH } from "@ringlet/domain/habits/habitSchema";
import { removeRequestPrefix } from "./search/removeRequestPrefix";

const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Returns `query` as a one-line name, truncated to a length that the habit and goal editors accept. */
export function createNameFromQuery(query: string): string {
  const text = removeRequestPrefix(query.trim().replace(/\s+/g, " "));
  return capitalizeFirstWord(text)
    .slice(0, MAX_HABIT_NAME_LENGTH)
    .replace(TRAILING_HIGH_SURROGATE, "")
    .trimEnd();
}

/** A first word that already has a capital, such as "iPhone", is unchanged. */
function capitalizeFirstWord(text: string): string {
  const [firstWord = ""] = text.split(" ");
  if (firstWord !== firstWord.toLowerCase()) return text;
  return text.charAt(0).toUpperCase() + text.slice(1);
}
