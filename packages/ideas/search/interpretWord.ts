import type { SearchIndex } from "./searchIndex";
import { CANONICAL_WORDS, getWordTerm, isGenericWord } from "./terms";
import { findCorrections, listCompletions } from "./vocabulary";

const PARTIAL_WORD_COMPLETION_WEIGHT = 0.9;
/** "cat" may be the start of "catch", but is more likely to be complete. */
const WHOLE_WORD_COMPLETION_WEIGHT = 0.25;
const EDIT_PENALTY = 2.5;
/** Keeps rare synonyms out of short prefixes: "mon" means "money" rather than "monstera". */
const MIN_SYNONYM_PREFIX_LENGTH = 4;

/** The index terms that a query word may stand for, and the confidence that it does. */
export type Interpretation = { terms: string[]; weight: number };

/** The first term of the first interpretation is the likeliest. Only the last word is completed. */
export function interpretWord(
  index: SearchIndex,
  word: string,
  isLastWord: boolean,
): Interpretation[] {
  const literal = createInterpretation([word], 1);
  const completions = isLastWord ? completeWord(index, word) : [];
  if (isGenericWord(word) || index.terms.has(getWordTerm(word))) {
    return [literal, createInterpretation(completions, WHOLE_WORD_COMPLETION_WEIGHT)];
  }
  if (completions.length > 0) {
    return [createInterpretation(completions, PARTIAL_WORD_COMPLETION_WEIGHT)];
  }
  const { corrections, editCount } = findCorrections(index.vocabulary, word);
  if (corrections.length === 0) return [literal];
  // The shorter the word, the likelier that it is a correctly spelt word outside the catalog.
  return [createInterpretation(corrections, 1 - (EDIT_PENALTY * editCount) / word.length)];
}

function completeWord(index: SearchIndex, prefix: string): string[] {
  return listCompletions(index.vocabulary, prefix).filter(
    (word) => prefix.length >= MIN_SYNONYM_PREFIX_LENGTH || !CANONICAL_WORDS.has(word),
  );
}

function createInterpretation(words: string[], weight: number): Interpretation {
  return { terms: [...new Set(words.map(getWordTerm))], weight };
}
