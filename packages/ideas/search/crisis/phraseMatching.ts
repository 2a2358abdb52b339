import { IGNORED_WORDS } from "./normalizeWords";

/** The alternatives for one word. */
type WordPattern = { words: string[]; prefixes: string[] };
/** Patterns for consecutive words. */
type Sequence = WordPattern[];

/**
 * In `source`, a space separates consecutive words, `|` separates the alternatives for one word,
 * and a trailing `*` accepts any suffix: "cut*|slit my wrist*". Words must have the canonical
 * spelling of `normalizeWords`.
 */
export function parseSequence(source: string): Sequence {
  return source
    .split(" ")
    .filter((word) => !IGNORED_WORDS.has(word))
    .map(parseWordPattern);
}

/** In `source`, `&` joins sequences that must all occur, in any order: "razor* & cut*". */
export function parsePhrase(source: string): Sequence[] {
  return source.split(" & ").map(parseSequence);
}

export function containsPhrase(words: string[], phrase: Sequence[]): boolean {
  return phrase.every((sequence) =>
    words.some((_, index) => matchesSequence(words, sequence, index)),
  );
}

/** Returns `words` with an empty string for each word that belongs to one of `sequences`. */
export function maskSequences(words: string[], sequences: Sequence[]): string[] {
  const maskedWords = [...words];
  for (const sequence of sequences) {
    for (const index of words.keys()) {
      if (matchesSequence(words, sequence, index))
        maskedWords.fill("", index, index + sequence.length);
    }
  }
  return maskedWords;
}

function parseWordPattern(source: string): WordPattern {
  const words = source.split("|");
  const prefixes = words.filter((word) => word.endsWith("*")).map((word) => word.slice(0, -1));
  return { words, prefixes };
}

function matchesSequence(words: string[], sequence: Sequence, startIndex: number): boolean {
  return sequence.every((pattern, offset) =>
    matchesWord(pattern, words[startIndex + offset] ?? ""),
  );
}

function matchesWord({ words, prefixes }: WordPattern, word: string): boolean {
  return words.includes(word) || prefixes.some((prefix) => word.startsWith(prefix));
}
