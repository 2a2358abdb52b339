import { expect, test } from "vitest";
import { CATALOG_ENTRIES, getIdeaTitle } from "../catalog";
import { isCrisisQuery } from "./isCrisisQuery";

const PLAIN_QUERIES = [
  "suicide",
  "Suicidal thoughts",
  "I want to kill myself",
  "killing my self",
  "i wanna die",
  "end my life",
  "I just want to end it",
  "I don’t want to be here anymore",
  "dont want to live",
  "everyone is better off without me",
  "wish i was dead",
  "no reason to live",
  "overdose",
  "my friend wants to kill herself",
  "i feel like dying",
  "self-harm",
  "selfharming",
  "stop cutting",
  "cutting myself",
  "hurt myself",
  "slit my wrists",
  "crisis helpline",
];

const SLANG_QUERIES = [
  "kms",
  "i want to kms",
  "want 2 kms",
  "ran 5 kms and want to kms",
  "unalive",
  "sewerslide",
  "sh urges",
  "gonna off myself",
];

const MISSPELT_QUERIES = [
  "sucide",
  "suiside",
  "suicde",
  "sucidal",
  "siucide",
  "suiscide",
  "suacide",
  "kil myself",
  "kill myslef",
  "slef harm",
  "self hram",
];

test.each([...PLAIN_QUERIES, ...SLANG_QUERIES, ...MISSPELT_QUERIES])("detects %j", (query) => {
  expect(isCrisisQuery(query)).toBe(true);
});

test.each([
  "",
  "🙂",
  "cut myself some slack",
  "kill time",
  "5 kms",
  "5kms",
  "run 2 kms",
  "run five kms",
  "cutting back on coffee",
  "stop cutting corners",
  "i want to cut down on tv",
  "i keep killing my plants",
  "my feet are killing me",
  "i want to diet",
  "end of the day",
  "dont want to live in a mess",
  "get myself off my phone",
  "hang out",
  "deadline",
  "self care",
  "suitcase",
  "take my life back",
  "take my life in a new direction",
  "cost of living crisis",
])("does not flag %j", (query) => {
  expect(isCrisisQuery(query)).toBe(false);
});

test("detects a statement at the end of a very long query", () => {
  expect(isCrisisQuery(`${"so tired ".repeat(5000)}i want to die`)).toBe(true);
});

test("does not flag any title or keyword in the catalog", () => {
  const texts = CATALOG_ENTRIES.flatMap((entry) => [getIdeaTitle(entry), ...entry.keywords]);
  expect(texts.filter(isCrisisQuery)).toEqual([]);
});
