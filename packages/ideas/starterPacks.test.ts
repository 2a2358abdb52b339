import { EVERY_DAY_MASK } from "@ringlet/domain/dates/weekdays";
import { expect, test } from "vitest";
import { EASY_START_IDEAS, STARTER_PACKS } from "./starterPacks";

const options = STARTER_PACKS.flatMap((pack) => pack.options);

test("Start easy has at most 3 habits", () => {
  expect(EASY_START_IDEAS.length).toBeLessThanOrEqual(3);
});

test("no option is in two packs", () => {
  expect(new Set(options.map(({ id }) => id)).size).toBe(options.length);
});

test("every starter habit can be done on any weekday", () => {
  const ideas = [...EASY_START_IDEAS, ...options.filter((option) => option.kind === "habit")];

  expect(ideas.filter(({ easy }) => easy.weekdays !== EVERY_DAY_MASK)).toEqual([]);
});
