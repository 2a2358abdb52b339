import { createSelector } from "@reduxjs/toolkit";
import { hueSchema } from "@ringlet/domain/appearance/appearanceSchema";
import { sortByOrder } from "@ringlet/domain/records/ordering";
import { selectItems } from "../items/itemSelectors";

/** Every habit in the user's order, archived ones included. */
export const selectHabits = createSelector([selectItems], (items) =>
  sortByOrder(Object.values(items).filter((item) => item.kind === "habit")),
);

export const selectActiveHabits = createSelector([selectHabits], (habits) =>
  habits.filter((habit) => !habit.archived),
);

export const selectArchivedHabits = createSelector([selectHabits], (habits) =>
  habits.filter((habit) => habit.archived),
);

/** The default hue of a new habit. Consecutive habits cycle through the hues. */
export const selectNextHabitHue = createSelector(
  [selectHabits],
  (habits) => hueSchema.options[habits.length % hueSchema.options.length] ?? "blue",
);
