/** Joins the parts of a subtitle, and skips the absent ones: "Kitchen · Every day". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
