import { createSelector } from "@reduxjs/toolkit";
import { listRemindedRecurringItems } from "@ringlet/domain/reminders/reminderRules";
import type { ScheduleSources } from "@ringlet/domain/reminders/reminderSchedule";
import { selectActiveSession } from "../focus/focusSelectors";
import { selectActiveHabits } from "../habits/habitSelectors";
import { selectItems } from "../items/itemSelectors";
import { selectRecurringItems } from "../recurringItems/recurringItemSelectors";
import { selectSettings } from "../settings/settingsSelectors";
import type { RootState } from "../storeTypes";

export const selectReminderSettings = (state: RootState) => selectSettings(state).reminders;

export const selectIsPermissionDenied = (state: RootState) =>
  state.data.deviceState.isReminderPermissionDenied;

/** The number of reminders that are on. All recurring items together count as one. */
export const selectReminderCount = createSelector(
  [selectReminderSettings, selectActiveHabits],
  (settings, habits) =>
    [...Object.values(settings), ...habits.map((habit) => habit.reminderTime)].filter(Boolean)
      .length,
);

export const selectActiveChores = createSelector([selectRecurringItems], (items) =>
  items.filter((item) => item.kind === "chore").filter((chore) => !chore.archived),
);

export const selectHasRemindedRecurringItems = (state: RootState) =>
  listRemindedRecurringItems(selectRecurringItems(state)).length > 0;

export function selectScheduleSources(state: RootState): ScheduleSources {
  const { completions, checkIns, wins } = state.data;
  return {
    settings: selectReminderSettings(state),
    items: Object.values(selectItems(state)),
    activeSession: selectActiveSession(state),
    completions,
    checkIns,
    wins,
  };
}
