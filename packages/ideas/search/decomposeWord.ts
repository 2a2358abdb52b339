import type { SearchIndex } from "./searchIndex";
import { getWordTerm, isGenericWord } from "./terms";
import { findCorrections, hasWord, listCompletions } from "./vocabulary";

const MIN_PART_LENGTH = 3;
const MIN_COMPOUND_LENGTH = 7;
const MAX_COMPOUND_LENGTH = 24;

/** Splits an unknown compound into two catalog words. Any other `word` is returned whole. */
export function decomposeWord({ terms, vocabulary }: SearchIndex, word: string): string[] {
  if (word.length < MIN_COMPOUND_LENGTH || word.length > MAX_COMPOUND_LENGTH) return [word];
  if (isGenericWord(word) || terms.has(getWordTerm(word))) return [word];
  const parts = [...word]
    .map((_, splitIndex) => [word.slice(0, splitIndex), word.slice(splitIndex)])
    .find((pair) =>
      pair.every((part) => part.length >= MIN_PART_LENGTH && hasWord(vocabulary, part)),
    );
  if (!parts || listCompletions(vocabulary, word).length > 0) return [word];
  const { corrections, editCount } = findCorrections(vocabulary, word);
  return corrections.length > 0 && editCount === 1 ? [word] : parts;
}
