import { toLocalDate } from "@ringlet/domain/dates/localDate";
import type { Goal } from "@ringlet/domain/goals/goalSchema";
import type { GoalStatus } from "@ringlet/domain/goals/goalStatus";
import type { Milestone } from "@ringlet/domain/goals/milestoneSchema";
import { selectGoalMilestones } from "@ringlet/store/goals/milestoneSelectors";
import { useTranslation } from "react-i18next";
import { useAppSelector, useToday } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { SectionHeading } from "../common/layout/SectionHeading";
import { ListRow } from "../common/lists/ListRow";
import { RowGroup } from "../common/lists/RowGroup";
import { CompletionRing } from "../common/progress/CompletionRing";
import { useGoalChecklist } from "./useGoalChecklist";

/** A ring for each milestone, or one ring for a goal without milestones. */
export function GoalChecklist({ status }: { status: GoalStatus }) {
  const { t } = useTranslation("goals");
  const { formatShortDate } = useFormatters();
  const today = useToday();
  const { goal, nextMilestone } = status;
  const milestones = useAppSelector((state) => selectGoalMilestones(state, goal.id));
  const { toggleGoal, toggleMilestone } = useGoalChecklist(status);

  function describeMilestone({ id, doneAt }: Milestone) {
    if (doneAt === null) return id === nextMilestone?.id ? t("detail.upNext") : undefined;
    const doneDate = toLocalDate(doneAt);
    if (doneDate === today) return t("detail.doneToday");
    return t("detail.doneOnDate", { date: formatShortDate(doneDate, today) });
  }

  function renderRing({ title, doneAt }: Goal | Milestone, onPress: () => void) {
    const count = doneAt === null ? 0 : 1;
    return (
      <CompletionRing
        name={title}
        hue={goal.hue}
        count={count}
        requiredCount={1}
        onPress={onPress}
      />
    );
  }

  if (milestones.length === 0) {
    return (
      <RowGroup>
        <ListRow title={t("detail.markReached")} trailing={renderRing(goal, toggleGoal)} />
      </RowGroup>
    );
  }
  return (
    <>
      <SectionHeading title={t("milestones")} />
      <RowGroup>
        {milestones.map((milestone) => (
          <ListRow
            key={milestone.id}
            title={milestone.title}
            titleTone={milestone.doneAt === null ? "text" : "textSecondary"}
            subtitle={describeMilestone(milestone)}
            trailing={renderRing(milestone, () => toggleMilestone(milestone))}
          />
        ))}
      </RowGroup>
    </>
  );
}
