import { idSchema } from "@ringlet/domain/records/fieldSchemas";
import { choreDraftSchema } from "@ringlet/domain/recurringItems/choreSchema";
import { expect, test } from "vitest";
import { GOAL_IDEAS, HABIT_IDEAS } from "./catalog";
import { CHORE_IDEA_GROUPS, findChoreIdea } from "./choreIdeas";

const ideas = CHORE_IDEA_GROUPS.flatMap((group) => group.ideas);

test("there are at least 24 chore ideas", () => {
  expect(ideas.length).toBeGreaterThanOrEqual(24);
});

test("every idea is a valid chore with an icon", () => {
  const ideaSchema = choreDraftSchema
    .extend({ id: idSchema, icon: choreDraftSchema.shape.icon.unwrap() })
    .strict();

  expect(ideas.filter((idea) => !ideaSchema.safeParse(idea).success)).toEqual([]);
});

test("every title is unique", () => {
  expect(new Set(ideas.map(({ title }) => title)).size).toBe(ideas.length);
});

test("ids are unique across chore, habit and goal ideas", () => {
  const ids = [...ideas, ...HABIT_IDEAS, ...GOAL_IDEAS].map(({ id }) => id);

  expect(new Set(ids).size).toBe(ids.length);
});

test("an idea has the hue of its group", () => {
  expect(findChoreIdea("chore-water-plants")?.hue).toBe("green");
});
