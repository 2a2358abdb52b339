import {
  applyWeekdays,
  findSchedulePreset,
  getPresetSchedule,
  isSameSchedule,
  rescaleTarget,
  type SchedulePreset,
} from "@ringlet/domain/habits/habitSchedule";
import {
  type HabitDraft,
  type HabitSchedule,
  habitScheduleSchema,
} from "@ringlet/domain/habits/habitSchema";
import { useRef, useState } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";

export function useScheduleFields(form: UseFormReturn<HabitDraft>) {
  const [period, target, perDay, weekdays] = useWatch({
    control: form.control,
    name: ["period", "target", "perDay", "weekdays"],
  });
  const schedule: HabitSchedule = { period, target, perDay, weekdays };
  const [preset, setPreset] = useState<SchedulePreset | "custom">(
    findSchedulePreset(schedule) ?? "custom",
  );
  // The field holds NaN or a number out of range while it is being typed.
  const lastValidPerDay = useRef(perDay);
  // Consecutive weekday changes all start from this schedule, so their order has no effect.
  const weekdaysBaseSchedule = useRef(schedule);

  function updateSchedule(changes: Partial<HabitSchedule>) {
    for (const name of habitScheduleSchema.keyof().options) {
      const value = changes[name];
      if (value !== undefined)
        form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
  }

  function handlePresetChange(nextPreset: SchedulePreset | "custom") {
    setPreset(nextPreset);
    if (nextPreset !== "custom")
      updateSchedule(getPresetSchedule(nextPreset, lastValidPerDay.current));
  }

  function handleWeekdaysChange(nextWeekdays: number) {
    const currentSchedule = { ...schedule, perDay: lastValidPerDay.current };
    const expectedSchedule = applyWeekdays(weekdaysBaseSchedule.current, weekdays);
    const hasOtherFieldChanged = !isSameSchedule(currentSchedule, expectedSchedule);
    if (hasOtherFieldChanged) weekdaysBaseSchedule.current = currentSchedule;
    const nextSchedule = applyWeekdays(weekdaysBaseSchedule.current, nextWeekdays);
    updateSchedule({ weekdays: nextWeekdays, target: nextSchedule.target });
  }

  function handlePerDayChange(nextPerDay: number) {
    if (!habitScheduleSchema.shape.perDay.safeParse(nextPerDay).success) return;
    if (!Number.isNaN(target))
      updateSchedule({ target: rescaleTarget(target, lastValidPerDay.current, nextPerDay) });
    lastValidPerDay.current = nextPerDay;
  }

  return {
    schedule,
    preset,
    updateSchedule,
    handlePresetChange,
    handleWeekdaysChange,
    handlePerDayChange,
  };
}
