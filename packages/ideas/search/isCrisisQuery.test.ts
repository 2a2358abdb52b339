import { expect, test } from "vitest";
import { CATALOG_ENTRIES, getIdeaTitle } from "../catalog";
import { isCrisisQuery } from "./isCrisisQuery";
import crisisQueriesByTopic from "./labelledQueries/crisis.json";
import harmlessQueries from "./labelledQueries/harmless.json";

test.each(Object.entries(crisisQueriesByTopic))("detects every %s query", (_, queries) => {
  expect(queries.filter((query) => !isCrisisQuery(query))).toEqual([]);
});

test("does not flag harmless queries with similar wording", () => {
  expect(harmlessQueries.filter(isCrisisQuery)).toEqual([]);
});

test("detects a statement at the end of a very long query", () => {
  expect(isCrisisQuery(`${"so tired ".repeat(5000)}i want to die`)).toBe(true);
});

test("does not flag any title or keyword in the catalog", () => {
  const texts = CATALOG_ENTRIES.flatMap((entry) => [getIdeaTitle(entry), ...entry.keywords]);
  expect(texts.filter(isCrisisQuery)).toEqual([]);
});
