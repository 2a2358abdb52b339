import { createSelector } from "@reduxjs/toolkit";
import { selectItems } from "../items/itemSelectors";
import type { RootState } from "../storeTypes";
import { selectActiveStatuses } from "../today/todaySelectors";

/** Every chore and person in the order of creation, archived ones included. */
export const selectRecurringItems = createSelector([selectItems], (items) =>
  Object.values(items).filter((item) => item.kind === "chore" || item.kind === "person"),
);

/** Returns the earliest due date of the active chores and people; undefined when there are none. */
export function selectEarliestDueDate(state: RootState) {
  return selectActiveStatuses(state, "recurringItems")
    .filter((status) => status.type === "interval")
    .map(({ dueDate }) => dueDate)
    .sort()
    .at(0);
}
