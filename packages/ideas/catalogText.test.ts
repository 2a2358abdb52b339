import { expect, test } from "vitest";
import { CATALOG_ENTRIES, GOAL_IDEAS, HABIT_IDEAS } from "./catalog";
import type { CatalogEntry } from "./ideaSchema";
import { hasExcludedTopic } from "./search/hasExcludedTopic";
import { splitWords } from "./search/splitWords";
import { WIN_PROMPTS } from "./winPrompts";

const HEALTH_CLAIM =
  /\b(cures?|heals?|therapy|treatment|symptoms?|diagnos\w+|disorder|anxiety|depression|insomnia|adhd|immune|metabolism|blood pressure|proven)\b/i;
const VAGUE_MILESTONE = /^(make a plan|keep going|get started|celebrate)\b/i;

const sentences = [
  ...CATALOG_ENTRIES.flatMap(listSentences),
  ...WIN_PROMPTS.map(({ name }) => name),
];
const visibleTexts = [...sentences, ...HABIT_IDEAS.flatMap(({ cues }) => cues)];
const allTexts = [...visibleTexts, ...CATALOG_ENTRIES.flatMap(({ keywords }) => keywords)];

function listSentences(entry: CatalogEntry): string[] {
  if (entry.kind === "collection") return [entry.name, entry.description];
  if (entry.kind === "goal") return [entry.name, entry.why, ...entry.milestones];
  // A habit's title may equal the name of its own Regular level.
  const headings = new Set([entry.title, entry.name]);
  return [...headings, entry.easy.name, entry.stretch.name, entry.why, entry.firstStep];
}

function findDuplicates(texts: string[]): string[] {
  const normalizedTexts = texts.map((text) => splitWords(text).join(" "));
  return normalizedTexts.filter((text, index) => normalizedTexts.indexOf(text) !== index);
}

test("no sentence repeats", () => {
  expect(findDuplicates(sentences)).toEqual([]);
});

test("no entry repeats a keyword", () => {
  expect(CATALOG_ENTRIES.flatMap(({ keywords }) => findDuplicates(keywords))).toEqual([]);
});

test("no text names an excluded topic", () => {
  expect(allTexts.filter(hasExcludedTopic)).toEqual([]);
});

test("no text names a condition or makes a health claim", () => {
  expect(allTexts.filter((text) => HEALTH_CLAIM.test(text))).toEqual([]);
});

test("no milestone is a stock phrase", () => {
  const milestones = GOAL_IDEAS.flatMap((idea) => idea.milestones);
  expect(milestones.filter((milestone) => VAGUE_MILESTONE.test(milestone))).toEqual([]);
});

test("no visible text has an exclamation mark, an em dash or a straight quote", () => {
  expect(visibleTexts.filter((text) => /[!—'"]/.test(text))).toEqual([]);
});
