import MiniSearch from "minisearch";
import { CATALOG_ENTRIES, getIdeaTitle } from "../catalog";
import type { CatalogEntry } from "../ideaSchema";
import { CANONICAL_WORDS, getWordTerm, joinTerms, listNgrams, splitContentWords } from "./terms";
import { createVocabulary, type Vocabulary } from "./vocabulary";

export const FIELD_WEIGHTS: Record<string, number> = {
  title: 1,
  keywords: 0.78,
  category: 0.55,
  keywordWords: 0.45,
  details: 0.2,
};

/** `id` is the entry's index in `CATALOG_ENTRIES`. The other fields hold index terms. */
type SearchDocument = {
  id: number;
  title: string[];
  /** One term for each whole keyword, however many words it has. */
  keywords: string[];
  category: string[];
  keywordWords: string[];
  details: string[];
};

export type SearchIndex = { documents: MiniSearch<SearchDocument>; vocabulary: Vocabulary };

export function createSearchIndex(): SearchIndex {
  const documents = new MiniSearch<SearchDocument>({
    fields: Object.keys(FIELD_WEIGHTS),
    stringifyField: (terms: string[]) => terms.join(" "),
    tokenize: (text) => text.split(" "),
    // A low `b` keeps an entry with many keywords from ranking below one with few.
    searchOptions: { boost: FIELD_WEIGHTS, bm25: { k: 1.2, b: 0.1, d: 0.5 } },
  });
  documents.addAll(CATALOG_ENTRIES.map(createSearchDocument));

  const texts = CATALOG_ENTRIES.flatMap((entry) => [getIdeaTitle(entry), ...entry.keywords]);
  const words = [...splitContentWords(texts.join(" ")), ...CANONICAL_WORDS.keys()];
  return { documents, vocabulary: createVocabulary(words) };
}

function createSearchDocument(entry: CatalogEntry, entryIndex: number): SearchDocument {
  const keywordTerms = entry.keywords.map(listTerms);
  return {
    id: entryIndex,
    title: listNgrams(listTerms(getIdeaTitle(entry))).map(joinTerms),
    keywords: keywordTerms.map(joinTerms),
    category: entry.kind === "collection" ? [] : listTerms(entry.category),
    keywordWords: keywordTerms.flat(),
    details: listTerms(listDetails(entry).join(" ")),
  };
}

function listDetails(entry: CatalogEntry): string[] {
  if (entry.kind === "habit") return [entry.easy.name, entry.name, entry.stretch.name];
  return entry.kind === "goal" ? entry.milestones : [entry.description];
}

function listTerms(text: string): string[] {
  return splitContentWords(text).map(getWordTerm);
}
