import { findTargetIssue } from "@ringlet/domain/habits/habitSchedule";
import {
  type HabitSchedule,
  habitScheduleSchema,
  MAX_HABIT_TARGET,
} from "@ringlet/domain/habits/habitSchema";
import { describeSchedule } from "@ringlet/i18n/describeSchedule";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { Banner } from "../common/display/Banner";
import { ScheduleText } from "../common/display/ScheduleText";

type ScheduleSummaryProps = { schedule: HabitSchedule; onTargetChange(target: number): void };

/** Reads the schedule back as a sentence, and offers a fix for a target that does not fit it. */
export function ScheduleSummary({ schedule, onTargetChange }: ScheduleSummaryProps) {
  const { t } = useTranslation("habits");
  const formatters = useFormatters();

  const limitedSchedule = { ...schedule, target: Math.min(schedule.target, MAX_HABIT_TARGET) };
  if (!habitScheduleSchema.safeParse(limitedSchedule).success) return null;
  const issue = findTargetIssue(schedule);

  return (
    <>
      <ScheduleText text={describeSchedule(schedule, formatters)} />
      {issue && (
        <Banner
          message={t(`editor.targetIssue.${issue.reason}`, { limit: MAX_HABIT_TARGET })}
          action={{
            label: t("editor.targetIssue.fix", { target: issue.suggestedTarget }),
            onPress: () => onTargetChange(issue.suggestedTarget),
          }}
        />
      )}
    </>
  );
}
