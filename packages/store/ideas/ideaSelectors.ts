import { createSelector } from "@reduxjs/toolkit";
import type { Habit } from "@ringlet/domain/habits/habitSchema";
import type { Idea } from "@ringlet/ideas/ideaSchema";
import { getLevelOffer } from "@ringlet/ideas/levelOffers";
import { getIdeaRecommendations } from "@ringlet/ideas/recommendations";
import { selectCompletions } from "../completions/completionSelectors";
import { selectItems } from "../items/itemSelectors";
import type { RootState } from "../storeTypes";
import { selectToday } from "../today/todaySlice";

export const selectIdeaRecommendations = createSelector(
  [selectItems, selectToday, (_state: RootState, kind: Idea["kind"]) => kind],
  (items, today, kind) => getIdeaRecommendations(Object.values(items), today, kind),
);

export const selectLevelOffer = createSelector(
  [(_state: RootState, habit: Habit) => habit, selectCompletions, selectToday],
  getLevelOffer,
);
