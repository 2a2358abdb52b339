import MiniSearch from "minisearch";
import { beforeEach, expect, test, vi } from "vitest";
import { CATALOG_ENTRIES } from "../catalog";

const addSpy = vi.spyOn(MiniSearch.prototype, "add");

beforeEach(() => {
  vi.resetModules();
  addSpy.mockClear();
});

test("builds no index at import or for an empty query", async () => {
  const { searchIdeas } = await import("./searchIdeas");
  searchIdeas("");
  expect(addSpy).not.toHaveBeenCalled();
});

test("one call indexes one batch of entries", async () => {
  const { advanceIndexBuild } = await import("./searchIdeas");
  expect(advanceIndexBuild()).toBe(false);
  expect(addSpy).toHaveBeenCalledTimes(10);
});

test("a query completes a partial index", async () => {
  const { advanceIndexBuild, searchIdeas } = await import("./searchIdeas");
  advanceIndexBuild();
  searchIdeas("sleep");
  expect(advanceIndexBuild()).toBe(true);
});

test("reuses the index between queries", async () => {
  const { searchIdeas } = await import("./searchIdeas");
  searchIdeas("sleep");
  searchIdeas("water");
  expect(addSpy).toHaveBeenCalledTimes(CATALOG_ENTRIES.length);
});
