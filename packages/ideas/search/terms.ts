import { stemmer } from "stemmer";
import { splitWords } from "./splitWords";
import synonyms from "./synonyms.json";
import { GENERIC_WORDS, STOP_WORDS } from "./wordClasses";

const MAX_PHRASE_LENGTH = 4;

/** Stemming would merge each of these with an unrelated word, such as "news" with "new". */
const UNSTEMMED_WORDS = new Set(
  splitWords(`
    accounting anime animation business community evening expensive marketing memories mindful
    mobility moved news organ parenting presentation presents production
  `),
);

export const CANONICAL_WORDS = new Map(
  Object.entries<string[]>(synonyms).flatMap(([canonicalWord, variants]) =>
    variants.map((variant) => [variant, canonicalWord]),
  ),
);

const GENERIC_TERMS = new Set([...GENERIC_WORDS].map(getWordTerm));
const SHORT_NUMBER = /^\d{1,2}$/;

export function isGenericWord(word: string): boolean {
  return GENERIC_TERMS.has(getWordTerm(word)) || SHORT_NUMBER.test(word);
}

export function splitContentWords(text: string): string[] {
  return splitWords(text).filter((word) => !STOP_WORDS.has(word));
}

/** Returns the index term that `word` shares with its inflections and synonyms. */
export function getWordTerm(word: string): string {
  const singularWord = word.replace(/s$/, "");
  const canonicalWord = CANONICAL_WORDS.get(word) ?? CANONICAL_WORDS.get(singularWord) ?? word;
  return UNSTEMMED_WORDS.has(canonicalWord) ? canonicalWord : stemmer(canonicalWord);
}

/** There is no separator, so "push ups" and "pushups" have the same term. */
export function joinTerms(terms: string[]): string {
  const joinedTerms = terms.join("");
  return terms.length > 1 ? stemmer(joinedTerms) : joinedTerms;
}

/** Returns every run of 1 to `MAX_PHRASE_LENGTH` consecutive elements. */
export function listNgrams<Element>(elements: Element[]): Element[][] {
  return elements.flatMap((_, startIndex) => {
    const longestNgram = elements.slice(startIndex, startIndex + MAX_PHRASE_LENGTH);
    return longestNgram.map((_, lastIndex) => longestNgram.slice(0, lastIndex + 1));
  });
}
