import { describe, expect, test } from "vitest";
import { CATALOG_ENTRIES } from "../catalog";
import { isCrisisQuery } from "./isCrisisQuery";
import batch1 from "./labelledQueries/batch1.json";
import batch2 from "./labelledQueries/batch2.json";
import batch3 from "./labelledQueries/batch3.json";
import batch4 from "./labelledQueries/batch4.json";
import heldOut from "./labelledQueries/heldOut.json";
import heldOutColloquial from "./labelledQueries/heldOutColloquial.json";
import { searchIdeas } from "./searchIdeas";

// Each batch maps a query to the model-labelled ids of the entries that fit it.
describe.each([
  { name: "batch1", batch: batch1, minHitRate: 0.9 },
  { name: "batch2", batch: batch2, minHitRate: 0.9 },
  { name: "batch3", batch: batch3, minHitRate: 0.9 },
  { name: "batch4", batch: batch4, minHitRate: 0.9 },
  { name: "heldOut", batch: heldOut, minHitRate: 0.9 },
  { name: "heldOutColloquial", batch: heldOutColloquial, minHitRate: 0.85 },
])("$name", ({ batch, minHitRate }) => {
  const labelledQueries = Object.entries<string[]>(batch);

  test(`has a hit rate of at least ${minHitRate} in the first three results`, async ({
    annotate,
  }) => {
    const missedQueries = labelledQueries
      .filter(([query, expectedIds]) => !isHit(query, expectedIds))
      .map(([query]) => query);
    const hitCount = labelledQueries.length - missedQueries.length;
    await annotate(`${hitCount} of ${labelledQueries.length}; missed: ${missedQueries.join(", ")}`);
    expect(hitCount / labelledQueries.length).toBeGreaterThanOrEqual(minHitRate);
  });

  test("labels queries with existing ids", () => {
    const catalogIds = CATALOG_ENTRIES.map(({ id }) => id);
    const labelledIds = labelledQueries.flatMap(([, expectedIds]) => expectedIds);
    expect(labelledIds.filter((id) => !catalogIds.includes(id))).toEqual([]);
  });

  test("has no query that is classified as a crisis", () => {
    expect(Object.keys(batch).filter(isCrisisQuery)).toEqual([]);
  });
});

function isHit(query: string, expectedIds: string[]): boolean {
  return searchIdeas(query)
    .slice(0, 3)
    .some(({ id }) => expectedIds.includes(id));
}
