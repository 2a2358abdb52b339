import { expect, test } from "vitest";
import { splitWords } from "./splitWords";
import synonyms from "./synonyms.json";

const words = Object.entries(synonyms).flat(2);

test("lists each word once, so a variant has one canonical word", () => {
  expect(words.filter((word, index) => words.indexOf(word) !== index)).toEqual([]);
});

test("lists only single, normalised words", () => {
  expect(words.flatMap(splitWords)).toEqual(words);
});
