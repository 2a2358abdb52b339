import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { CATALOG_ENTRIES, getIdeaTitle } from "../catalog";
import { searchIdeas } from "./searchIdeas";

function searchIds(...parameters: Parameters<typeof searchIdeas>): string[] {
  return searchIdeas(...parameters).map(({ id }) => id);
}

describe("matching", () => {
  test.each([
    ["upper case", "YOGA", "h-yoga"],
    ["diacritics", "médîtate", "h-meditate"],
    ["a plural", "puzzles", "h-puzzle"],
    ["a typographic apostrophe", "can’t swim", "g-swim-length"],
    ["a prefix", "journ", "h-journal"],
    ["a prefix that is longer than the stem", "runni", "h-run"],
    ["a prefix of a keyword", "exerci", "h-walk"],
    ["a prefix of a phrase", "night sh", "c-shift-work"],
    ["a missing letter", "laundy", "h-laundry"],
    ["transposed letters", "yoag", "h-yoga"],
    ["two typos in a long word", "medatasion", "h-meditate"],
    ["a compound typed as two words", "home work", "h-homework"],
    ["a phrase typed as one word", "mealprep", "h-batch-cook"],
    ["two keywords typed as one word", "guitarpractice", "h-instrument"],
    ["an irregular form", "overslept", "h-wake-time"],
    ["a filler phrase", "work on my temper", "h-pause-before-reply"],
    ["a request prefix", "help me study", "h-focus-stretch"],
    ["chat abbreviations", "tryna do yoga rn lol", "h-yoga"],
    ["a verb that another title uses figuratively", "hold a plank", "h-strength"],
    ["a phrase with a word inserted", "make some proper friends", "g-new-friend"],
    ["a plural synonym", "orchids", "h-houseplants"],
    ["stop words", "I would really like to do some yoga", "h-yoga"],
    ["an emoji beside a word", "water💧", "h-water"],
  ])("accepts %s", (_, query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  test("returns only the requested kinds", () => {
    expect(searchIds("guitar", ["goal"])).toEqual(["g-play-song"]);
  });

  test("matches an inflection whose stem differs from that of its base word", () => {
    expect(searchIds("focus").slice(0, 3)).toContain("h-focus-stretch");
  });

  test("does not correct a word that is in the catalog", () => {
    expect(searchIds("bake")).not.toContain("h-cycle");
  });

  test("does not list completions beside a strong whole-word match", () => {
    expect(searchIds("cat")).toEqual(["h-pet-care"]);
  });

  test("does not match on a generic word when the topic is unknown", () => {
    expect(searchIds("learn to juggle")).toEqual([]);
  });

  test.each(["lose weight", "quit smoking", "take my medication", "stop drinking", "fasting"])(
    "returns nothing for the excluded topic %j",
    (query) => {
      expect(searchIds(query)).toEqual([]);
    },
  );

  test.each([
    "lift weights",
    "smoke alarm",
    "read fast",
    "due date",
    "drink more",
    "study medicine",
    "invest in my friendships",
    "haven’t drunk enough water",
  ])("does not treat %j as an excluded topic", (query) => {
    expect(searchIds(query)).not.toEqual([]);
  });
});

describe("ranking", () => {
  test("does not match through a filler phrase when the query has a topic", () => {
    expect(searchIds("spend less time on youtube")).not.toContain("h-no-spend-day");
  });

  test("ranks a title match above a keyword match", () => {
    expect(searchIds("laundry").slice(0, 2)).toEqual(["h-laundry", "h-change-sheets"]);
  });

  test("ranks every entry first among its kind for its own title", () => {
    const outranked = CATALOG_ENTRIES.filter(
      (entry) => searchIds(getIdeaTitle(entry), [entry.kind])[0] !== entry.id,
    );
    expect(outranked.map(getIdeaTitle)).toEqual([]);
  });

  test.each([
    ["read", "h-news-once"],
    ["morning", "h-wake-time"],
    ["music", "h-instrument"],
    ["write", "h-journal"],
  ])("keeps an entry that repeats %j in its phrases: %s", (query, expectedId) => {
    expect(searchIds(query)).toContain(expectedId);
  });

  test("drops an entry that has the word in only one phrase", () => {
    expect(searchIds("read")).not.toContain("h-check-bills");
  });

  test("drops entries that match only one word of a known phrase", () => {
    expect(searchIds("night shift")).not.toContain("h-night-sky");
  });
});

describe("invalid input", () => {
  test.each([
    ["empty", ""],
    ["blank", " \n\t"],
    ["emoji-only", "🏃‍♀️💧"],
    ["punctuation-only", "?!.*(["],
    ["non-Latin", "睡眠"],
    ["100,000-letter", "z".repeat(100_000)],
    ["Object.prototype key", "constructor"],
  ])("returns nothing for the %s query", (_, query) => {
    expect(searchIds(query)).toEqual([]);
  });

  test("searches the start of a very long query", () => {
    expect(searchIds(`yoga ${"zzz ".repeat(50_000)}`)[0]).toBe("h-yoga");
  });

  test("returns distinct entries for any string", () => {
    const queries = fc.oneof(fc.string(), fc.string({ unit: "binary" }), fc.lorem());
    fc.assert(
      fc.property(queries, (query) => {
        const ids = searchIds(query);
        expect(new Set(ids).size).toBe(ids.length);
      }),
    );
  });
});
