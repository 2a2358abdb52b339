import type { DaySummary } from "@ringlet/domain/today/daySummary";
import { selectDueGoalIds, selectGoalIdsReachedToday } from "@ringlet/store/goals/goalSelectors";
import { selectDaySummary } from "@ringlet/store/today/todaySelectors";
import Sun from "lucide-react-native/icons/sun";
import { memo, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { shallowEqual } from "react-redux";
import { useAppSelector } from "../../hooks/storeHooks";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { useTheme } from "../../theme/ThemeScope";
import { AppText } from "../common/display/AppText";
import { Icon } from "../common/display/Icon";
import { Card } from "../common/layout/Card";
import { CelebrationBurst } from "../common/progress/CelebrationBurst";
import { ProgressRing } from "../common/progress/ProgressRing";
import { CheckInButton } from "./CheckInButton";
import { useIsCelebrating } from "./useIsCelebrating";

/** Wrapped text would change the card's height, and move the rows below it between two taps. */
const SINGLE_LINE_PROPS = { numberOfLines: 1 };

function getProgressStage(
  { doneCount, dueCount }: DaySummary,
  dueGoalCount: number,
  hasReachedGoal: boolean,
) {
  if (doneCount + dueCount + dueGoalCount === 0) return hasReachedGoal ? "complete" : "empty";
  if (doneCount === 0) return "notStarted";
  if (dueCount === 0) return "complete";
  return doneCount < dueCount ? "started" : "halfway";
}

/** The summary is deferred, so that it does not delay the frame that fills a tapped ring. */
export function DaySummaryCard() {
  const summary = useAppSelector((state) => selectDaySummary(state, "all"), shallowEqual);
  const deferredSummary = useDeferredValue(summary);
  return <SummaryContent summary={deferredSummary} />;
}

/** Due goals are not in the ring's total, so an overdue goal never keeps a day from completing. */
const SummaryContent = memo(function SummaryContent({ summary }: { summary: DaySummary }) {
  const { t } = useTranslation("today");
  const { colors, ringStrokeWidth } = useTheme();
  const isCelebrating = useIsCelebrating(summary);
  const { doneCount, dueCount, totalCount } = summary;
  const dueGoalCount = useAppSelector((state) => selectDueGoalIds(state).length);
  const hasReachedGoal = useAppSelector((state) => selectGoalIdsReachedToday(state).length > 0);
  const stage = getProgressStage(summary, dueGoalCount, hasReachedGoal);
  const isLargeText = useIsLargeText();

  function describeRemaining() {
    if (dueCount === 0 && dueGoalCount > 0) return t("summary.dueGoals", { count: dueGoalCount });
    return stage === "empty"
      ? t("summary.nothingDue")
      : t("summary.remaining", { count: dueCount });
  }

  const summaryText = (
    <View accessible>
      <AppText variant="heading" {...SINGLE_LINE_PROPS}>
        {t(`summary.headline.${stage}`)}
      </AppText>
      <AppText variant="caption" tone="textSecondary" {...SINGLE_LINE_PROPS}>
        {describeRemaining()}
      </AppText>
    </View>
  );

  return (
    <Card className="gap-1 px-3.5 py-3">
      <View className="flex-row items-center justify-between gap-2.5">
        <View
          accessible
          role="img"
          aria-label={t("summary.ringLabel", { done: doneCount, total: totalCount })}
        >
          <ProgressRing
            progress={doneCount / Math.max(totalCount, 1)}
            size={62}
            strokeWidth={ringStrokeWidth + 2}
            color={colors.accent}
            trackColor={colors.surfaceMuted}
          >
            {totalCount === 0 ? (
              <Icon icon={Sun} tone="accentText" size={24} />
            ) : (
              <AppText
                variant={totalCount < 10 ? "cell" : "micro"}
              >{`${doneCount}/${totalCount}`}</AppText>
            )}
          </ProgressRing>
          {isCelebrating && <CelebrationBurst radius={52} />}
        </View>
        {!isLargeText && <View className="flex-1">{summaryText}</View>}
        <CheckInButton />
      </View>
      {isLargeText && summaryText}
    </Card>
  );
});
