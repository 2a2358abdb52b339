import { createSelector } from "@reduxjs/toolkit";
import type { GoalDraft } from "@ringlet/domain/goals/goalDraft";
import type { Habit, HabitDraft } from "@ringlet/domain/habits/habitSchema";
import type { Item } from "@ringlet/domain/items/itemSchema";
import { findHabitIdea } from "@ringlet/ideas/catalog";
import { createHabitDraft } from "@ringlet/ideas/habitLevels";
import type { HabitIdea } from "@ringlet/ideas/ideaSchema";
import { selectHabits } from "../habits/habitSelectors";
import { selectItemsByIdeaId } from "../ideas/addedIdeas";
import type { RootState } from "../storeTypes";

export type HabitOption = {
  /** The list in the draft that holds `id` while the option is selected. */
  fieldName: "habitIdeaIds" | "supportingHabitIds";
  id: string;
  habit: HabitDraft;
  /** Saving creates a `new` habit and restores a `restorable` one. An `archived` one stays so. */
  status: "active" | "archived" | "new" | "restorable";
};

/** The supporting habits that the goal editor offers, each once: the draft's ideas, then the user's. */
export const selectHabitOptions = createSelector(
  [selectHabits, selectItemsByIdeaId, (_state: RootState, draft: GoalDraft) => draft],
  (habits, itemsByIdeaId, { habitIdeaIds, supportingHabitIds }) => {
    const ideaOptions = habitIdeaIds
      .map(findHabitIdea)
      .filter((idea) => idea !== undefined)
      .map((idea) => createIdeaOption(idea, itemsByIdeaId[idea.id]));
    const habitOptions = habits
      .filter((habit) => !habit.archived || supportingHabitIds.includes(habit.id))
      .filter((habit) => !ideaOptions.some((option) => option.habit === habit))
      .map(createHabitOption);
    return [...ideaOptions, ...habitOptions];
  },
);

function createIdeaOption(idea: HabitIdea, addedItem: Item | undefined): HabitOption {
  const option = { fieldName: "habitIdeaIds", id: idea.id } as const;
  if (addedItem?.kind !== "habit")
    return { ...option, habit: createHabitDraft(idea), status: "new" };
  return { ...option, habit: addedItem, status: addedItem.archived ? "restorable" : "active" };
}

function createHabitOption(habit: Habit): HabitOption {
  const status = habit.archived ? "archived" : "active";
  return { fieldName: "supportingHabitIds", id: habit.id, habit, status };
}
