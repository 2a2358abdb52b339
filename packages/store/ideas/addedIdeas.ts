import { createSelector } from "@reduxjs/toolkit";
import type { Item } from "@ringlet/domain/items/itemSchema";
import type { RecordMap } from "@ringlet/domain/records/recordMap";
import { createHabitDraft } from "@ringlet/ideas/habitLevels";
import type { HabitIdea } from "@ringlet/ideas/ideaSchema";
import { createHabit } from "../habits/habitThunks";
import { selectItems } from "../items/itemSelectors";
import { restoreItem } from "../items/itemThunks";
import type { AppThunk } from "../storeTypes";

/** The items that were created from an idea, archived ones included, by idea id. */
export const selectItemsByIdeaId = createSelector([selectItems], (items) => {
  const itemsByIdeaId: RecordMap<Item> = {};
  for (const item of Object.values(items)) {
    if (item.sourceIdeaId !== null) itemsByIdeaId[item.sourceIdeaId] = item;
  }
  return itemsByIdeaId;
});

/** Returns the id of the habit for `idea`: the existing one, restored if archived, or a new one. */
export function addHabitIdea(idea: HabitIdea): AppThunk<string> {
  return (dispatch, getState) => {
    const existingItem = selectItemsByIdeaId(getState())[idea.id];
    if (!existingItem) return dispatch(createHabit(createHabitDraft(idea)));
    if (existingItem.archived) dispatch(restoreItem(existingItem.id));
    return existingItem.id;
  };
}
