import { splitWords } from "./splitWords";

/** Phrases that frame a request with words that are topics elsewhere: "work on", "spend time". */
const FILLER_PATTERNS = [
  "(spend|spending|spent)( \\w+){0,2} (time|hours?|minutes|ages|day|evenings?)",
  "(sick|tired|fed up) (of|with)",
  "(work|working|focus|focusing|brush up|catch up) on",
  "(deal|dealing|cope|coping|obsessed) with",
  "(stick|sticking) (to|with|at)",
  "(addicted|glued|committed) to|hooked on",
  "(pick|picking) up (a|an|some)",
  "(break|kick)(?= .*habits?\\b)",
  "(mountains?|piles?|heaps?|loads?|tons?|couple|kind|sort|hang|top|care|control|track) of",
  "(drowning|buried) (in|under)",
  "head a?round|in order|under control|killing me|driving me \\w+",
  "(is|are) an? (\\w+ )?(nightmare|pain|chore|headache|challenge)",
  "(train|training|prepare|preparing) for",
];

const FILLER_PATTERN = new RegExp(`\\b(${FILLER_PATTERNS.join("|")})\\b`, "g");

/** Returns the words of `query` that belong to a filler phrase. */
export function listFillerWords(query: string): string[] {
  const fillerPhrases = splitWords(query).join(" ").match(FILLER_PATTERN) ?? [];
  return fillerPhrases.flatMap(splitWords);
}
