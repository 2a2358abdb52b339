import { type LocalDate, toLocalDate } from "@ringlet/domain/dates/localDate";
import type { Goal } from "@ringlet/domain/goals/goalSchema";
import { type GoalStatus, getGoalState } from "@ringlet/domain/goals/goalStatus";
import { describeDueDate } from "./describeItemStatus";
import type { Formatters } from "./formatters";
import { i18n } from "./i18n";
import { joinDetails } from "./joinDetails";

const t = i18n.getFixedT(null, "goals");

/** "Reached 3 Oct", "Archived" or "Due tomorrow". Null for an active goal without a due date. */
export function describeGoalTiming(
  { doneAt, dueDate, archived }: Goal,
  today: LocalDate,
  formatters: Formatters,
): string | null {
  if (doneAt !== null) {
    const doneDate = toLocalDate(doneAt);
    return doneDate === today
      ? t("reachedToday")
      : t("reachedOnDate", { date: formatters.formatShortDate(doneDate, today) });
  }
  if (archived) return t("archived");
  return dueDate === null ? null : describeDueDate(dueDate, today, formatters);
}

/** The subtitle of a goal's row. An active goal has its next milestone on a second line. */
export function describeGoalStatus(
  { goal, percent, milestoneCount, nextMilestone }: GoalStatus,
  today: LocalDate,
  formatters: Formatters,
): string {
  const summary = joinDetails(
    goal.doneAt === null && milestoneCount > 0 && t("percentComplete", { percent }),
    describeGoalTiming(goal, today, formatters),
  );
  if (getGoalState(goal) !== "active" || nextMilestone === null) return summary;
  return `${summary}\n${t("nextMilestone", { title: nextMilestone.title })}`;
}
