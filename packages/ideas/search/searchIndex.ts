import MiniSearch from "minisearch";
import { CATALOG_ENTRIES, getIdeaTitle } from "../catalog";
import type { CatalogEntry } from "../ideaSchema";
import { CANONICAL_WORDS, getWordTerm, joinTerms, listNgrams, splitContentWords } from "./terms";
import { addWords, type Vocabulary } from "./vocabulary";

const BATCH_SIZE = 10;

/** An entry lists its most central keywords first. */
const MAIN_KEYWORD_COUNT = 4;

export const FIELD_WEIGHTS: Record<string, number> = {
  title: 1,
  mainKeywords: 0.79,
  keywords: 0.7,
  category: 0.58,
  repeatedWords: 0.58,
  keywordWords: 0.38,
  details: 0.2,
};

type TermsByField = {
  title: string[];
  /** One term for each whole keyword, however many words it has. */
  keywords: string[];
  mainKeywords: string[];
  category: string[];
  /** The `keywordWords` that recur in the keywords or the details, and so name a topic. */
  repeatedWords: string[];
  keywordWords: string[];
  details: string[];
};

/** `id` is the entry's index in `CATALOG_ENTRIES`. */
type SearchDocument = TermsByField & { id: number };

type Tokenizer = (text: string) => string[];

export type SearchIndex = {
  documents: MiniSearch<SearchDocument>;
  terms: Set<string>;
  vocabulary: Vocabulary;
};

/** Yields after each `BATCH_SIZE` entries, so that the caller can spread the work over frames. */
export function* buildSearchIndex(): Generator<undefined, SearchIndex> {
  const documents = new MiniSearch<SearchDocument>({
    fields: Object.keys(FIELD_WEIGHTS),
    stringifyField: (fieldTerms: string[]) => fieldTerms.join(" "),
    tokenize: (text) => text.split(" "),
    // `b: 0` disables length normalisation, so adding a keyword never demotes an entry.
    searchOptions: { boost: FIELD_WEIGHTS, bm25: { k: 1.2, b: 0, d: 0.5 } },
  });
  const listTerms = createTokenizer();
  const terms = new Set<string>();
  const vocabulary: Vocabulary = new Map();

  for (const [entryIndex, entry] of CATALOG_ENTRIES.entries()) {
    const fields = createFields(entry, listTerms);
    documents.add({ ...fields, id: entryIndex });
    for (const term of Object.values(fields).flat()) terms.add(term);
    addWords(vocabulary, splitContentWords([getIdeaTitle(entry), ...entry.keywords].join(" ")));
    if (documents.documentCount % BATCH_SIZE === 0) yield;
  }
  addWords(vocabulary, CANONICAL_WORDS.keys());
  return { documents, terms, vocabulary };
}

function createFields(entry: CatalogEntry, listTerms: Tokenizer): TermsByField {
  const keywordTerms = entry.keywords.map(listTerms);
  const keywordWords = keywordTerms.flat();
  const details = listTerms(listDetails(entry).join(" "));
  return {
    title: listNgrams(listTerms(getIdeaTitle(entry))).map(joinTerms),
    keywords: keywordTerms.map(joinTerms),
    mainKeywords: keywordTerms.slice(0, MAIN_KEYWORD_COUNT).map(joinTerms),
    category: entry.kind === "collection" ? [] : listTerms(entry.category),
    repeatedWords: listRepeatedTerms(keywordWords, details),
    keywordWords,
    details,
  };
}

function listRepeatedTerms(keywordWords: string[], details: string[]): string[] {
  return keywordWords.filter(
    (term, index) => keywordWords.indexOf(term) < index || details.includes(term),
  );
}

function listDetails(entry: CatalogEntry): string[] {
  if (entry.kind === "habit") return [entry.easy.name, entry.name, entry.stretch.name];
  return entry.kind === "goal" ? entry.milestones : [entry.description];
}

/** The tokenizer caches terms, so each distinct word is stemmed once. */
function createTokenizer(): Tokenizer {
  const termsByWord = new Map<string, string>();
  return (text) =>
    splitContentWords(text).map((word) => {
      const term = termsByWord.get(word) ?? getWordTerm(word);
      termsByWord.set(word, term);
      return term;
    });
}
