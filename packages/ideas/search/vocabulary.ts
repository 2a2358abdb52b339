import SearchableMap from "minisearch/SearchableMap";

const MAX_COMPLETION_COUNT = 20;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

/** Occurrence counts by word, partitioned by first letter so that a fuzzy lookup scans few words. */
export type Vocabulary = Map<string, SearchableMap<number>>;

export function addWords(vocabulary: Vocabulary, words: Iterable<string>): void {
  for (const word of words) {
    const partition = vocabulary.get(word.charAt(0)) ?? new SearchableMap<number>();
    partition.update(word, (count = 0) => count + 1);
    vocabulary.set(word.charAt(0), partition);
  }
}

export function hasWord(vocabulary: Vocabulary, word: string): boolean {
  return vocabulary.get(word.charAt(0))?.has(word) ?? false;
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
export function findCorrections(
  vocabulary: Vocabulary,
  typedWord: string,
): { corrections: string[]; editCount: number } {
  const partition = vocabulary.get(typedWord.charAt(0));
  if (!partition || typedWord.length < MIN_LENGTH_FOR_ONE_EDIT) {
    return { corrections: [], editCount: 0 };
  }
  const matches = partition.fuzzyGet(typedWord, 2);
  const singleEdits = [...matches]
    .filter(([word, [, distance]]) => distance === 1 || isTransposition(typedWord, word))
    .map(([word]) => word);
  return singleEdits.length > 0 || typedWord.length < MIN_LENGTH_FOR_TWO_EDITS
    ? { corrections: singleEdits, editCount: 1 }
    : { corrections: [...matches.keys()], editCount: 2 };
}

/** Levenshtein distance counts swapped neighbours ("freind") as two edits, but they are one typo. */
function isTransposition(left: string, right: string): boolean {
  const index = [...left].findIndex((letter, letterIndex) => letter !== right[letterIndex]);
  const swappedPair = left.charAt(index + 1) + left.charAt(index);
  return left.slice(0, index) + swappedPair + left.slice(index + 2) === right;
}
