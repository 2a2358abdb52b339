import type { SearchIndex } from "./searchIndex";
import { splitWords } from "./splitWords";
import { getWordTerm, joinTerms, listNgrams, splitContentWords } from "./terms";
import { listCompletions, listCorrections } from "./vocabulary";
import { GENERIC_WORDS } from "./wordClasses";

const MAX_WORD_COUNT = 12;
const GENERIC_WEIGHT = 0.3;
const PHRASE_WEIGHT = 0.8;
const PARTIAL_WORD_COMPLETION_WEIGHT = 0.9;
/** "cat" may be the start of "catch", but is more likely to be complete. */
const WHOLE_WORD_COMPLETION_WEIGHT = 0.25;

type WeightedTerm = { term: string; weight: number };

/** A word or phrase of the query. `alternatives` are the terms it may stand for, likeliest first. */
export type QueryClause = { alternatives: WeightedTerm[]; isTopic: boolean; weight: number };

/** Returns a clause for each word of `query` and for each run of consecutive words. */
export function parseQuery(index: SearchIndex, query: string): QueryClause[] {
  const words = listQueryWords(query);
  const hasTopic = words.some((word) => !isGenericWord(word));
  const wordClauses = words.map((word, wordIndex) => {
    const isTopic = !hasTopic || !isGenericWord(word);
    return {
      alternatives: listAlternatives(index, word, wordIndex === words.length - 1),
      isTopic,
      weight: isTopic ? 1 : GENERIC_WEIGHT,
    };
  });
  const phrases = listNgrams(wordClauses).filter((ngram) => ngram.length > 1);
  return [...wordClauses, ...phrases.map(createPhraseClause)];
}

function listQueryWords(query: string): string[] {
  const words = splitWords(query);
  // A single stop word is kept as a prefix: "be" is the start of "bed".
  return words.length === 1 ? words : splitContentWords(query).slice(0, MAX_WORD_COUNT);
}

function isGenericWord(word: string): boolean {
  return GENERIC_WORDS.has(word) || /^\d{1,2}$/.test(word);
}

function listAlternatives(index: SearchIndex, word: string, isLastWord: boolean): WeightedTerm[] {
  const term = getWordTerm(word);
  const weighCompletions = (weight: number) =>
    [...new Set(listCompletions(index.vocabulary, word).map(getWordTerm))]
      .filter((completionTerm) => completionTerm !== term)
      .map((completionTerm) => ({ term: completionTerm, weight }));

  if (isGenericWord(word) || index.documents.search(term).length > 0) {
    const completions = isLastWord ? weighCompletions(WHOLE_WORD_COMPLETION_WEIGHT) : [];
    return [{ term, weight: 1 }, ...completions];
  }
  const completions = weighCompletions(PARTIAL_WORD_COMPLETION_WEIGHT);
  if (isLastWord && completions.length > 0) return completions;

  // The shorter the word, the likelier that it is a correctly spelt word outside the catalog.
  const corrections = listCorrections(index.vocabulary, word).map((correction) => ({
    term: getWordTerm(correction.word),
    weight: 1 - (2 * correction.editCount) / word.length,
  }));
  return [...completions, ...corrections, { term, weight: 1 }];
}

/** Only the last word of a phrase varies, which bounds the number of index lookups. */
function createPhraseClause(wordClauses: QueryClause[]): QueryClause {
  const leadingTerms = wordClauses
    .slice(0, -1)
    .flatMap(({ alternatives }) => alternatives[0]?.term ?? []);
  const lastAlternatives = wordClauses.at(-1)?.alternatives ?? [];
  const isTopic = wordClauses.some((clause) => clause.isTopic);
  return {
    alternatives: lastAlternatives.map(({ term, weight }) => ({
      term: joinTerms([...leadingTerms, term]),
      weight,
    })),
    isTopic,
    weight: isTopic ? PHRASE_WEIGHT : GENERIC_WEIGHT,
  };
}
