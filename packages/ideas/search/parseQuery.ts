import { decomposeWord } from "./decomposeWord";
import { type Interpretation, interpretWord } from "./interpretWord";
import { listFillerWords } from "./listFillerWords";
import type { SearchIndex } from "./searchIndex";
import { splitWords } from "./splitWords";
import { isGenericWord, joinTerms, listNgrams, splitContentWords } from "./terms";

const MAX_WORD_COUNT = 16;
const PHRASE_WEIGHT = 1.3;
const GAPPED_PHRASE_WEIGHT = 1;

export type QueryWord = { interpretations: Interpretation[]; isTopic: boolean };

export function parseQuery(index: SearchIndex, query: string): QueryWord[] {
  const words = splitQueryWords(query).flatMap((word) => decomposeWord(index, word));
  const topicWords = selectTopicWords(words, listFillerWords(query));
  const queryWords = words.map((word, wordIndex) => ({
    interpretations: interpretWord(index, word, wordIndex === words.length - 1),
    isTopic: topicWords.includes(word),
  }));
  const phrases = listNgrams(queryWords)
    .filter((ngram) => ngram.length > 1)
    .map((ngram) => ({ ngram, interpretations: interpretPhrase(ngram, PHRASE_WEIGHT) }));
  const gappedPhrases = listSkipBigrams(queryWords).map((ngram) => ({
    ngram,
    interpretations: interpretPhrase(ngram, GAPPED_PHRASE_WEIGHT),
  }));

  // A phrase is a further interpretation of each of its words.
  for (const { ngram, interpretations } of [...phrases, ...gappedPhrases]) {
    for (const queryWord of ngram) queryWord.interpretations.push(...interpretations);
  }
  return queryWords;
}

/** Filler words, and then generic words, are topics only when the query has no other. */
function selectTopicWords(words: string[], fillerWords: string[]): string[] {
  const specificWords = words.filter((word) => !isGenericWord(word));
  const topicWords = specificWords.filter((word) => !fillerWords.includes(word));
  if (topicWords.length > 0) return topicWords;
  return specificWords.length > 0 ? specificWords : words;
}

function splitQueryWords(query: string): string[] {
  const contentWords = splitContentWords(query);
  if (contentWords.length > 0) return contentWords.slice(0, MAX_WORD_COUNT);
  // Stop words alone are read as one word: "to do" is "todo", and "be" is the start of "bed".
  return splitWords(query.replaceAll(" ", ""));
}

/** Returns the pairs of words with one word between them: "make roblox game" has "make game". */
function listSkipBigrams(queryWords: QueryWord[]): QueryWord[][] {
  return queryWords.flatMap((firstWord, wordIndex) => {
    const lastWord = queryWords[wordIndex + 2];
    return lastWord ? [[firstWord, lastWord]] : [];
  });
}

/** Only the last word of a phrase varies, which bounds the number of index lookups. */
function interpretPhrase(queryWords: QueryWord[], phraseWeight: number): Interpretation[] {
  const leadingTerms = queryWords
    .slice(0, -1)
    .flatMap(({ interpretations }) => interpretations[0]?.terms[0] ?? []);
  const lastInterpretations = queryWords.at(-1)?.interpretations ?? [];
  return lastInterpretations.map(({ terms, weight }) => ({
    terms: terms.map((term) => joinTerms([...leadingTerms, term])),
    weight: weight * phraseWeight,
  }));
}
