import type { QueryClause } from "./parseQuery";
import { FIELD_WEIGHTS, type SearchIndex } from "./searchIndex";

/** Small enough that the best keyword match scores below the worst title match. */
const MAX_BM25_BONUS = 0.25;

/** Scores by index in `CATALOG_ENTRIES`. */
type Scores = Map<number, number>;

/** Sums the clause scores of every entry that matches at least one topic clause. */
export function scoreEntries(index: SearchIndex, clauses: QueryClause[]): Scores {
  const totals: Scores = new Map();
  const topicMatches = new Set<number>();
  for (const clause of clauses) {
    for (const [entryIndex, score] of scoreClause(index, clause)) {
      totals.set(entryIndex, (totals.get(entryIndex) ?? 0) + score * clause.weight);
      if (clause.isTopic) topicMatches.add(entryIndex);
    }
  }
  return new Map([...totals].filter(([entryIndex]) => topicMatches.has(entryIndex)));
}

/** An entry scores for its best alternative only, so many completions do not add up. */
function scoreClause(index: SearchIndex, { alternatives }: QueryClause): Scores {
  const scores: Scores = new Map();
  for (const { term, weight } of alternatives) {
    for (const [entryIndex, score] of scoreTerm(index, term)) {
      scores.set(entryIndex, Math.max(scores.get(entryIndex) ?? 0, score * weight));
    }
  }
  return scores;
}

/** The term's rarity and its best field set the score. BM25 orders entries within a field. */
function scoreTerm({ documents }: SearchIndex, term: string): Scores {
  const results = documents.search(term);
  const inverseFrequency = Math.log(documents.documentCount / (results.length + 2));
  const bestBm25Score = Math.max(...results.map(({ score }) => score));
  return new Map(
    results.map(({ id, match, score }) => {
      const fields = Object.values(match).flat();
      const fieldWeight = Math.max(...fields.map((field) => FIELD_WEIGHTS[field] ?? 0));
      const bm25Bonus = (MAX_BM25_BONUS * score) / bestBm25Score;
      return [id, inverseFrequency * fieldWeight * (1 + bm25Bonus)];
    }),
  );
}
