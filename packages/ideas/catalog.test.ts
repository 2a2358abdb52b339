import { EVERY_DAY_MASK } from "@ringlet/domain/dates/weekdays";
import { goalDraftSchema } from "@ringlet/domain/goals/goalDraft";
import { findTargetIssue } from "@ringlet/domain/habits/habitSchedule";
import { ideaLevelSchema } from "@ringlet/domain/habits/habitSchema";
import { describe, expect, test } from "vitest";
import {
  CATALOG_ENTRIES,
  CATEGORIES,
  COLLECTIONS,
  findGoalIdea,
  findHabitIdea,
  GOAL_IDEAS,
  HABIT_IDEAS,
} from "./catalog";
import { createHabitDraft, getHabitLevel, getWeeklyMinutes } from "./habitLevels";
import { categorySchema, collectionSchema, winPromptSchema } from "./ideaSchema";
import { WIN_PROMPTS } from "./winPrompts";

const LEVELS = ideaLevelSchema.options;

describe("files", () => {
  test.each([
    ["categories", categorySchema, CATEGORIES],
    ["collections", collectionSchema, COLLECTIONS],
    ["win prompts", winPromptSchema, WIN_PROMPTS],
  ])("the %s match their schema, including icon names", (_, schema, records) => {
    expect(schema.array().safeParse(records).error?.issues).toBeUndefined();
  });

  test.each([
    [120, "habit ideas", HABIT_IDEAS],
    [60, "goal ideas", GOAL_IDEAS],
    [12, "categories", CATEGORIES],
    [12, "collections", COLLECTIONS],
    [40, "win prompts", WIN_PROMPTS],
    [15, "monthly or quarterly habits", HABIT_IDEAS.filter(({ period }) => period !== "week")],
    [8, "habits done several times a day", HABIT_IDEAS.filter(({ perDay }) => perDay > 1)],
  ])("there are at least %i %s", (minCount, _, records) => {
    expect(records.length).toBeGreaterThanOrEqual(minCount);
  });
});

describe("references", () => {
  test("ids are unique", () => {
    const ids = [...CATEGORIES, ...CATALOG_ENTRIES, ...WIN_PROMPTS].map(({ id }) => id);
    expect(ids).toEqual([...new Set(ids)]);
  });

  test("every idea names the category that contains it", () => {
    const misplacedIdeas = CATEGORIES.flatMap(({ id, habits, goals }) =>
      [...habits, ...goals].filter(({ category }) => category !== id),
    );
    expect(misplacedIdeas).toEqual([]);
  });

  test("every supporting habit id resolves", () => {
    const ids = GOAL_IDEAS.flatMap(({ habitIds }) => habitIds);
    expect(ids.filter((id) => !findHabitIdea(id))).toEqual([]);
  });

  test("every idea id in a collection resolves", () => {
    const ids = COLLECTIONS.flatMap(({ ideaIds }) => ideaIds);
    expect(ids.filter((id) => !findHabitIdea(id) && !findGoalIdea(id))).toEqual([]);
  });
});

describe("habit ideas", () => {
  test("every level passes the habit editor's schema with every cue", () => {
    for (const idea of HABIT_IDEAS) {
      for (const level of LEVELS) {
        const createDrafts = () => idea.cues.map((cue) => createHabitDraft(idea, level, cue));
        expect(createDrafts, `${idea.id} ${level}`).not.toThrow();
      }
    }
  });

  test("every target is reachable on its weekdays", () => {
    const levels = HABIT_IDEAS.flatMap((idea) => LEVELS.map((level) => getHabitLevel(idea, level)));
    expect(levels.filter(findTargetIssue)).toEqual([]);
  });

  test("weekly time does not fall from Easy to Stretch", () => {
    for (const idea of HABIT_IDEAS) {
      const minutes = LEVELS.map((level) => getWeeklyMinutes(getHabitLevel(idea, level)));
      expect(minutes, idea.id).toEqual([...minutes].sort((left, right) => left - right));
    }
  });

  test("every Easy level can be completed on the day it is added", () => {
    expect(HABIT_IDEAS.filter(({ easy }) => easy.weekdays !== EVERY_DAY_MASK)).toEqual([]);
  });

  test("h-water is eight a day at the Regular level", () => {
    expect(findHabitIdea("h-water")).toMatchObject({ name: "Drink water", perDay: 8, target: 56 });
  });
});

describe("goal ideas", () => {
  test("every idea passes the goal editor's schema", () => {
    for (const idea of GOAL_IDEAS) {
      const draft = {
        title: idea.name,
        icon: idea.icon,
        sourceIdeaId: idea.id,
        milestones: idea.milestones.map((title, index) => ({ id: `milestone-${index}`, title })),
        habitIdeaIds: idea.habitIds,
      };
      expect(goalDraftSchema.safeParse(draft).error?.issues, idea.id).toBeUndefined();
    }
  });
});
