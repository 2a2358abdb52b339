const MAX_CODE_POINT_COUNT = 36;
const LAST_WORD_PATTERN = /\s+\S*$/;

/** Shortens `name` so that a narrow snackbar fits a small screen at 200% text. */
export function truncateName(name: string): string {
  const codePoints = [...name];
  if (codePoints.length <= MAX_CODE_POINT_COUNT) return name;
  const prefix = codePoints.slice(0, MAX_CODE_POINT_COUNT).join("");
  return `${prefix.replace(LAST_WORD_PATTERN, "")}…`;
}
