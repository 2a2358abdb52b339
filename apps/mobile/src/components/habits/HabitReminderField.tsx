import type { HabitDraft } from "@ringlet/domain/habits/habitSchema";
import { DEFAULT_REMINDER_TIMES } from "@ringlet/domain/reminders/reminderSettingsSchema";
import { memo } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { PermissionBanner } from "../common/reminders/PermissionBanner";
import { ReminderTimeCard } from "../common/reminders/ReminderTimeCard";

export const HabitReminderField = memo(function HabitReminderField({
  control,
}: {
  control: Control<HabitDraft>;
}) {
  const { t } = useTranslation("reminders");
  const { field, formState } = useController({ control, name: "reminderTime" });

  return (
    <>
      <PermissionBanner />
      <ReminderTimeCard
        title={t("remindMe")}
        subtitle={t("habit.description")}
        timeLabel={t("habit.time")}
        time={field.value}
        defaultTime={formState.defaultValues?.reminderTime ?? DEFAULT_REMINDER_TIMES.habitTime}
        onChange={field.onChange}
      />
    </>
  );
});
