import { expect, test } from "vitest";
import { GOAL_IDEAS, HABIT_IDEAS } from "./catalog";
import type { Idea } from "./ideaSchema";
import { SITUATIONAL_IDEA_IDS } from "./situationalIdeas";

const IDEAS = [...HABIT_IDEAS, ...GOAL_IDEAS];
const CIRCUMSTANCE_PATTERN =
  /\b(exams?|revision|homework|find a job|job application|workday|payslips?|shifts|bills?|debts?|owe|pets?|pray|child|baby)\b/i;

function listNames(idea: Idea): string[] {
  if (idea.kind === "goal") return [idea.name];
  return [idea.title, idea.easy.name, idea.name, idea.stretch.name];
}

test("every listed id is in the catalog", () => {
  expect(IDEAS.map(({ id }) => id)).toEqual(expect.arrayContaining(SITUATIONAL_IDEA_IDS));
});

test("no unlisted idea names a circumstance", () => {
  const names = IDEAS.filter(({ id }) => !SITUATIONAL_IDEA_IDS.includes(id)).flatMap(listNames);

  expect(names.filter((name) => CIRCUMSTANCE_PATTERN.test(name))).toEqual([]);
});
