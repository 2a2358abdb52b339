import { listDates } from "@ringlet/domain/dates/localDate";
import type { Goal } from "@ringlet/domain/goals/goalSchema";
import type { Item } from "@ringlet/domain/items/itemSchema";
import { buildGoal } from "@ringlet/test/goalBuilders";
import { buildIdeaHabit } from "@ringlet/test/ideaBuilders";
import { TODAY } from "@ringlet/test/launchOptions";
import fc from "fast-check";
import { expect, test } from "vitest";
import { CATEGORIES, HABIT_IDEAS } from "./catalog";
import { getIdeaRecommendations } from "./recommendations";
import { SITUATIONAL_IDEA_IDS } from "./situationalIdeas";

const HABIT_IDEA_IDS = HABIT_IDEAS.map(({ id }) => id);

const buildHabits = (ideaIds: string[]) => ideaIds.map((ideaId) => buildIdeaHabit(ideaId));
const listIdeaIds = (items: Item[], date = TODAY) =>
  getIdeaRecommendations(items, date, "habit").map(({ idea }) => idea.id);

test.each(["habit", "goal"] as const)("a new user gets %s ideas from three categories", (kind) => {
  const ideas = getIdeaRecommendations([], TODAY, kind).map(({ idea }) => idea);

  expect(ideas.map((idea) => idea.kind)).toEqual([kind, kind, kind]);
  expect(new Set(ideas.map(({ category }) => category)).size).toBe(3);
});

test("the recommendations vary over a week", () => {
  const dates = listDates({ startDate: "2027-10-11", endDate: "2027-10-17" });
  expect(new Set(dates.flatMap((date) => listIdeaIds([], date))).size).toBeGreaterThan(10);
});

test("adding the last recommendation keeps the other two", () => {
  const ideaIds = listIdeaIds([]);
  expect(listIdeaIds(buildHabits(ideaIds.slice(2))).slice(0, 2)).toEqual(ideaIds.slice(0, 2));
});

test("an added idea is never recommended", () => {
  fc.assert(
    fc.property(fc.subarray(HABIT_IDEA_IDS), (addedIds) => {
      expect(listIdeaIds(buildHabits(addedIds)).filter((id) => addedIds.includes(id))).toEqual([]);
    }),
    { numRuns: 25 },
  );
});

test("a situational idea is not recommended without a goal", () => {
  const generalIds = HABIT_IDEA_IDS.filter((id) => !SITUATIONAL_IDEA_IDS.includes(id));
  expect(listIdeaIds(buildHabits(generalIds))).toEqual([]);
});

test("a situational idea is recommended for a goal that it supports", () => {
  expect(listIdeaIds([buildGoal({ sourceIdeaId: "g-play-song" })])).toContain("h-instrument");
});

test("a habit that supports an open goal is first, with the goal's title", () => {
  const goal = buildGoal({ title: "My book year", sourceIdeaId: "g-six-books" });

  expect(getIdeaRecommendations([goal], TODAY, "habit")[0]).toMatchObject({
    idea: { id: "h-read" },
    reason: "supportsGoal",
    goalTitle: "My book year",
  });
});

test.each<Partial<Goal>>([{ archived: true }, { doneAt: "2027-10-01T09:00:00.000Z" }])(
  "a goal with %o is not a reason",
  (overrides) => {
    const goal = buildGoal({ sourceIdeaId: "g-six-books", ...overrides });
    const reasons = getIdeaRecommendations([goal], TODAY, "habit").map(({ reason }) => reason);
    expect(reasons).not.toContain("supportsGoal");
  },
);

test("newCategory names a category that no item is from", () => {
  const addedIds = CATEGORIES.filter(({ id }) => id !== "money").flatMap(({ habits }) =>
    habits.slice(-1).map(({ id }) => id),
  );
  const recommendations = getIdeaRecommendations(buildHabits(addedIds), TODAY, "habit");

  expect(recommendations.find(({ reason }) => reason === "newCategory")?.idea.category).toBe(
    "money",
  );
});
