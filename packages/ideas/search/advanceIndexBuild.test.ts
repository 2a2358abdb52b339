import MiniSearch from "minisearch";
import { beforeEach, expect, test, vi } from "vitest";

const addAllSpy = vi.spyOn(MiniSearch.prototype, "addAll");

beforeEach(() => {
  vi.resetModules();
  addAllSpy.mockClear();
});

test("builds no index at import or for an empty query", async () => {
  const { searchIdeas } = await import("./searchIdeas");
  searchIdeas("");
  expect(addAllSpy).not.toHaveBeenCalled();
});

test("builds the index before the first query", async () => {
  const { prepareSearchIndex } = await import("./searchIdeas");
  prepareSearchIndex();
  expect(addAllSpy).toHaveBeenCalledOnce();
});

test("reuses the index between queries", async () => {
  const { searchIdeas } = await import("./searchIdeas");
  searchIdeas("sleep");
  searchIdeas("water");
  expect(addAllSpy).toHaveBeenCalledOnce();
});
