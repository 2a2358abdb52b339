import type { Reducer } from "@reduxjs/toolkit";
import type { Milestone } from "@ringlet/domain/goals/milestoneSchema";
import type { RecordMap } from "@ringlet/domain/records/recordMap";
import { itemsDeleted } from "../items/itemsSlice";
import { createRecordMapSlice } from "../records/createRecordMapSlice";

const recordSlice = createRecordMapSlice<Milestone>("milestones");

export const { saved: milestonesSaved, deleted: milestonesDeleted } = recordSlice.actions;

/** Also deletes the milestones of a deleted goal. */
const reducer: Reducer<RecordMap<Milestone>> = (milestones = {}, action) => {
  if (!itemsDeleted.match(action)) return recordSlice.reducer(milestones, action);
  const milestoneIds = Object.values(milestones)
    .filter(({ goalId }) => action.payload.includes(goalId))
    .map(({ id }) => id);
  return recordSlice.reducer(milestones, milestonesDeleted(milestoneIds));
};

export const milestonesSlice = { reducer };
