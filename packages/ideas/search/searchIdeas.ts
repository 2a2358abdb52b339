import { CATALOG_ENTRIES } from "../catalog";
import type { CatalogEntry } from "../ideaSchema";
import { hasExcludedTopic } from "./hasExcludedTopic";
import { parseQuery } from "./parseQuery";
import { removeRequestPrefix } from "./removeRequestPrefix";
import { scoreEntries } from "./scoreEntries";
import { buildSearchIndex, type SearchIndex } from "./searchIndex";

const MAX_QUERY_LENGTH = 300;
const MAX_RESULT_COUNT = 20;
const MIN_RELATIVE_SCORE = 0.45;

const indexBuild = buildSearchIndex();
let builtIndex: SearchIndex | undefined;

/** Indexes one more batch of entries. Returns whether the index is complete. */
export function advanceIndexBuild(): boolean {
  builtIndex ??= indexBuild.next().value;
  return builtIndex !== undefined;
}

function getSearchIndex(): SearchIndex {
  while (builtIndex === undefined) advanceIndexBuild();
  return builtIndex;
}

/** Returns the entries of the given `kinds` that match `query`, best first. */
export function searchIdeas(
  query: string,
  kinds: CatalogEntry["kind"][] = ["habit", "goal", "collection"],
): CatalogEntry[] {
  const text = query.trim().slice(0, MAX_QUERY_LENGTH);
  if (text === "" || hasExcludedTopic(text)) return [];
  const index = getSearchIndex();
  const scores = scoreEntries(index, parseQuery(index, removeRequestPrefix(text)));
  // The best score of any kind sets the threshold, so `kinds` never promotes a weak match.
  const minScore = Math.max(...scores.values()) * MIN_RELATIVE_SCORE;
  return [...scores]
    .filter(([, score]) => score >= minScore)
    .sort(([leftIndex, left], [rightIndex, right]) => right - left || leftIndex - rightIndex)
    .flatMap(([entryIndex]) => CATALOG_ENTRIES[entryIndex] ?? [])
    .filter(({ kind }) => kinds.includes(kind))
    .slice(0, MAX_RESULT_COUNT);
}
