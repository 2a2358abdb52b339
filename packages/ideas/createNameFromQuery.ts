/** The limit of a habit's name, which is lower than that of a goal's title. */
const MAX_NAME_LENGTH = 60;
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Returns `query` on one line, truncated to a length that both editors accept. */
export function createNameFromQuery(query: string): string {
  return query
    .trim()
    .replace(/\s+/g, " ")
    .slice(0, MAX_NAME_LENGTH)
    .replace(TRAILING_HIGH_SURROGATE, "")
    .trimEnd();
}
