import { periodSchema } from "@ringlet/domain/dates/period";
import { SCHEDULE_PRESETS } from "@ringlet/domain/habits/habitSchedule";
import { type HabitDraft, MAX_HABIT_TARGET, MAX_PER_DAY } from "@ringlet/domain/habits/habitSchema";
import { memo } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "../common/forms/ChoiceField";
import { FormNumberField } from "../common/forms/NumberField";
import { ScheduleSummary } from "./ScheduleSummary";
import { useScheduleFields } from "./useScheduleFields";
import { WeekdaysField } from "./WeekdaysField";

const PRESET_OPTIONS = [...SCHEDULE_PRESETS, "custom"] as const;

export const ScheduleFields = memo(function ScheduleFields({
  form,
}: {
  form: UseFormReturn<HabitDraft>;
}) {
  const { t } = useTranslation("habits");
  const {
    schedule,
    preset,
    updateSchedule,
    handlePresetChange,
    handleWeekdaysChange,
    handlePerDayChange,
  } = useScheduleFields(form);

  return (
    <>
      <ChoiceField
        label={t("editor.frequency")}
        options={PRESET_OPTIONS.map((value) => ({ value, label: t(`editor.presets.${value}`) }))}
        value={preset}
        onChange={handlePresetChange}
      />
      {preset === "custom" && (
        <>
          <WeekdaysField mask={schedule.weekdays} onChange={handleWeekdaysChange} />
          <ChoiceField
            label={t("editor.period")}
            options={periodSchema.options.map((value) => ({
              value,
              label: t(`editor.periods.${value}`),
            }))}
            value={schedule.period}
            onChange={(period) => updateSchedule({ period })}
          />
          <FormNumberField
            control={form.control}
            name="target"
            label={t("editor.target")}
            hint={t(`editor.targetHint.${schedule.period}`)}
            min={1}
            max={MAX_HABIT_TARGET}
          />
        </>
      )}
      <FormNumberField
        control={form.control}
        name="perDay"
        label={t("editor.perDay")}
        min={1}
        max={MAX_PER_DAY}
        onValueChange={handlePerDayChange}
      />
      <ScheduleSummary
        schedule={schedule}
        onTargetChange={(target) => updateSchedule({ target })}
      />
    </>
  );
});
