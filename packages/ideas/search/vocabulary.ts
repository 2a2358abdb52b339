import SearchableMap from "minisearch/SearchableMap";

const MAX_COMPLETION_COUNT = 12;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

/** Occurrence counts by word, partitioned by first letter so that a fuzzy lookup scans few words. */
export type Vocabulary = Map<string, SearchableMap<number>>;

type Correction = { word: string; editCount: number };

export function createVocabulary(words: string[]): Vocabulary {
  const vocabulary: Vocabulary = new Map();
  for (const word of words) {
    const partition = vocabulary.get(word.charAt(0)) ?? new SearchableMap<number>();
    partition.update(word, (count = 0) => count + 1);
    vocabulary.set(word.charAt(0), partition);
  }
  return vocabulary;
}

/** Returns the most frequent words that start with `prefix`. */
export function listCompletions(vocabulary: Vocabulary, prefix: string): string[] {
  const entries = vocabulary.get(prefix.charAt(0))?.atPrefix(prefix) ?? [];
  return [...entries]
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .slice(0, MAX_COMPLETION_COUNT)
    .map(([word]) => word);
}

/** Returns the words with the same first letter that are the fewest edits from `typedWord`. */
export function listCorrections(vocabulary: Vocabulary, typedWord: string): Correction[] {
  if (typedWord.length < MIN_LENGTH_FOR_ONE_EDIT) return [];
  const matches = vocabulary.get(typedWord.charAt(0))?.fuzzyGet(typedWord, 2) ?? [];
  const corrections = [...matches].map(([word, [, distance]]) => ({
    word,
    editCount: isTransposition(typedWord, word) ? 1 : distance,
  }));
  const singleEdits = corrections.filter(({ editCount }) => editCount === 1);
  const allowsTwoEdits = singleEdits.length === 0 && typedWord.length >= MIN_LENGTH_FOR_TWO_EDITS;
  return allowsTwoEdits ? corrections : singleEdits;
}

/** Levenshtein distance counts swapped neighbours ("freind") as two edits, but they are one typo. */
function isTransposition(left: string, right: string): boolean {
  const index = [...left].findIndex((letter, letterIndex) => letter !== right[letterIndex]);
  const swappedPair = left.charAt(index + 1) + left.charAt(index);
  return left.slice(0, index) + swappedPair + left.slice(index + 2) === right;
}
