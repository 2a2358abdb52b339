import type { Interpretation } from "./interpretWord";
import type { QueryWord } from "./parseQuery";
import { FIELD_WEIGHTS, type SearchIndex } from "./searchIndex";

const GENERIC_WORD_WEIGHT = 0.3;
const BONUS_PER_TOPIC_WORD = 0.4;
/** Small enough that the best keyword match scores below the worst title match. */
const MAX_BM25_BONUS = 0.25;

/** A match in `details` alone is incidental: it adds to a score, but cannot produce a result. */
type Match = { entryIndex: number; score: number; isIncidental: boolean };

/** Returns the score of each entry that matches a topic word, by index in `CATALOG_ENTRIES`. */
export function scoreEntries(index: SearchIndex, queryWords: QueryWord[]): Map<number, number> {
  const scores = new Map<number, number>();
  const topicWordCounts = new Map<number, number>();
  for (const { interpretations, isTopic } of queryWords) {
    for (const { entryIndex, score, isIncidental } of findBestMatches(index, interpretations)) {
      addToTotal(scores, entryIndex, isTopic ? score : score * GENERIC_WORD_WEIGHT);
      if (isTopic && !isIncidental) addToTotal(topicWordCounts, entryIndex, 1);
    }
  }
  return new Map(
    [...topicWordCounts].map(([entryIndex, topicWordCount]) => [
      entryIndex,
      (scores.get(entryIndex) ?? 0) * (1 + BONUS_PER_TOPIC_WORD * topicWordCount),
    ]),
  );
}

function addToTotal(totals: Map<number, number>, entryIndex: number, amount: number): void {
  totals.set(entryIndex, (totals.get(entryIndex) ?? 0) + amount);
}

/** Keeps the best match of each entry, so a query word counts once. */
function findBestMatches(index: SearchIndex, interpretations: Interpretation[]): Iterable<Match> {
  const bestMatches = new Map<number, Match>();
  for (const interpretation of interpretations) {
    for (const match of findMatches(index, interpretation)) {
      const bestScore = bestMatches.get(match.entryIndex)?.score ?? 0;
      if (match.score > bestScore) bestMatches.set(match.entryIndex, match);
    }
  }
  return bestMatches.values();
}

/** Rarity and the best matching field set the score. BM25 orders entries within a field. */
function findMatches(index: SearchIndex, { terms, weight }: Interpretation): Match[] {
  const { documents } = index;
  const indexedTerms = terms.filter((term) => index.terms.has(term));
  if (indexedTerms.length === 0) return [];
  const results = documents.search(indexedTerms.join(" "));
  const inverseFrequency = Math.log(1 + documents.documentCount / (results.length + 2));
  const bestBm25Score = Math.max(...results.map(({ score }) => score));
  return results.map(({ id, match, score }) => {
    const fields = Object.values(match).flat();
    const fieldWeight = Math.max(...fields.map((field) => FIELD_WEIGHTS[field] ?? 0));
    const bm25Bonus = (MAX_BM25_BONUS * score) / bestBm25Score;
    return {
      entryIndex: id,
      score: weight * inverseFrequency * fieldWeight * (1 + bm25Bonus),
      isIncidental: fields.every((field) => field === "details"),
    };
  });
}
