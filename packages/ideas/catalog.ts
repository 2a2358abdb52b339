import type { Hue } from "@ringlet/domain/appearance/appearanceSchema";
import calm from "./data/categories/calm.json";
import creativity from "./data/categories/creativity.json";
import foodDrink from "./data/categories/food-drink.json";
import home from "./data/categories/home.json";
import learning from "./data/categories/learning.json";
import money from "./data/categories/money.json";
import moving from "./data/categories/moving.json";
import outdoors from "./data/categories/outdoors.json";
import people from "./data/categories/people.json";
import screens from "./data/categories/screens.json";
import sleep from "./data/categories/sleep.json";
import studyWork from "./data/categories/study-work.json";
import collections from "./data/collections.json";
import type { CatalogEntry, Category, Collection, GoalIdea, HabitIdea } from "./ideaSchema";

// catalog.test.ts validates the files against their schemas, so a launch does not have to.
export const CATEGORIES = [
  moving,
  sleep,
  foodDrink,
  calm,
  learning,
  studyWork,
  creativity,
  people,
  money,
  home,
  screens,
  outdoors,
] as Category[];
export const COLLECTIONS = collections as Collection[];

export const HABIT_IDEAS = CATEGORIES.flatMap(({ habits }) => habits);
export const GOAL_IDEAS = CATEGORIES.flatMap(({ goals }) => goals);
export const CATALOG_ENTRIES: CatalogEntry[] = [...COLLECTIONS, ...HABIT_IDEAS, ...GOAL_IDEAS];

export function findHabitIdea(ideaId: string | null): HabitIdea | undefined {
  return HABIT_IDEAS.find(({ id }) => id === ideaId);
}

export function findGoalIdea(ideaId: string | null): GoalIdea | undefined {
  return GOAL_IDEAS.find(({ id }) => id === ideaId);
}

export function getIdeaTitle(idea: CatalogEntry): string {
  return idea.kind === "habit" ? idea.title : idea.name;
}

export function getIdeaHue(idea: CatalogEntry): Hue {
  if (idea.kind === "collection") return idea.hue;
  const category = CATEGORIES.find(({ id }) => id === idea.category);
  if (!category) throw new Error(`Idea "${idea.id}" has the unknown category "${idea.category}"`);
  return category.hue;
}
