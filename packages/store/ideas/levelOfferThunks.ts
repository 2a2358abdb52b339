import { type Habit, habitScheduleSchema } from "@ringlet/domain/habits/habitSchema";
import type { LevelOffer } from "@ringlet/ideas/levelOffers";
import { rescheduleHabit } from "../habits/habitThunks";
import { selectItemOfKind } from "../items/itemSelectors";
import { saveItems } from "../items/itemThunks";
import type { AppThunk } from "../storeTypes";
import { refreshToday } from "../today/todayThunks";

/** Resets `scheduleStartDate` even if both levels have one schedule, so no second offer follows. */
export function acceptLevelOffer(habitId: string, { level, name, schedule }: LevelOffer): AppThunk {
  return rescheduleHabit(habitId, { ...schedule, name, ideaLevel: level });
}

/** Restores the fields that `acceptLevelOffer` sets to their values in `previousHabit`. */
export function revertLevelChange(previousHabit: Habit): AppThunk {
  const { id, name, ideaLevel, perDayHistory, scheduleStartDate } = previousHabit;
  const schedule = habitScheduleSchema.parse(previousHabit);
  return patchHabit(id, { ...schedule, name, ideaLevel, perDayHistory, scheduleStartDate });
}

export function dismissLevelOffer(habitId: string): AppThunk {
  return (dispatch) => {
    const offerDismissedDate = dispatch(refreshToday());
    dispatch(patchHabit(habitId, { offerDismissedDate }));
  };
}

function patchHabit(habitId: string, changes: Partial<Habit>): AppThunk {
  return (dispatch, getState) => {
    const habit = selectItemOfKind(getState(), "habit", habitId);
    if (habit) dispatch(saveItems([{ ...habit, ...changes }]));
  };
}
