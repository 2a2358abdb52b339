import MiniSearch from "minisearch";
import { beforeEach, expect, it, vi } from "vitest";

const addAllSpy = vi.spyOn(MiniSearch.prototype, "addAll");

beforeEach(() => {
  vi.resetModules();
  addAllSpy.mockClear();
});

it("builds no index at import or for an empty query", async () => {
  const { searchIdeas } = await import("./searchIdeas");
  searchIdeas("");
  expect(addAllSpy).not.toHaveBeenCalled();
});

it("builds the index before the first query", async () => {
  const { prepareSearchIndex } = await import("./searchIdeas");
  prepareSearchIndex();
  expect(addAllSpy).toHaveBeenCalledOnce();
});

it("reuses the index between queries", async () => {
  const { searchIdeas } = await import("./searchIdeas");
  searchIdeas("sleep");
  searchIdeas("water");
  expect(addAllSpy).toHaveBeenCalledOnce();
});
