import { getCompletionCount } from "@ringlet/domain/completions/completionLog";
import { isSameSchedule } from "@ringlet/domain/habits/habitSchedule";
import type { HabitDraft, HabitSchedule } from "@ringlet/domain/habits/habitSchema";
import { getNextPerDayHistory } from "@ringlet/domain/habits/perDayHistory";
import { getNextOrder } from "@ringlet/domain/records/ordering";
import { selectCompletions } from "../completions/completionSelectors";
import { selectItemOfKind } from "../items/itemSelectors";
import { createItemIdentity, saveItems } from "../items/itemThunks";
import type { AppThunk } from "../storeTypes";
import { refreshToday } from "../today/todayThunks";
import { selectActiveHabits, selectArchivedHabits, selectHabits } from "./habitSelectors";

/** Returns the id of the new habit. */
export function createHabit(draft: HabitDraft): AppThunk<string> {
  return (dispatch, getState, services) => {
    const identity = createItemIdentity(services);
    const order = getNextOrder(selectHabits(getState()));
    dispatch(saveItems([{ ...draft, ...identity, kind: "habit", order }]));
    return identity.id;
  };
}

export function updateHabit(habitId: string, draft: HabitDraft): AppThunk {
  return (dispatch, getState) => {
    const habit = selectItemOfKind(getState(), "habit", habitId);
    if (!habit) return;
    if (isSameSchedule(habit, draft)) dispatch(saveItems([{ ...habit, ...draft }]));
    else dispatch(rescheduleHabit(habitId, draft));
  };
}

/** Saves `changes` as a schedule that starts today. */
export function rescheduleHabit(
  habitId: string,
  changes: HabitSchedule & Partial<HabitDraft>,
): AppThunk {
  return (dispatch, getState) => {
    const habit = selectItemOfKind(getState(), "habit", habitId);
    if (!habit) return;
    const today = dispatch(refreshToday());
    const perDayHistory = getNextPerDayHistory(habit, {
      nextPerDay: changes.perDay,
      today,
      todayCount: getCompletionCount(selectCompletions(getState()), habitId, today),
    });
    dispatch(saveItems([{ ...habit, ...changes, perDayHistory, scheduleStartDate: today }]));
  };
}

/** Both indexes refer to the active habits. Archived habits are ordered after them. */
export function moveHabit(fromIndex: number, toIndex: number): AppThunk {
  return (dispatch, getState) => {
    const habits = [...selectActiveHabits(getState()), ...selectArchivedHabits(getState())];
    const movedHabits = habits.splice(fromIndex, 1);
    habits.splice(toIndex, 0, ...movedHabits);
    const changedHabits = habits.flatMap((habit, order) =>
      habit.order === order ? [] : [{ ...habit, order }],
    );
    dispatch(saveItems(changedHabits));
  };
}
