import { useNavigation } from "@react-navigation/native";
import type { Tracker, TrackerStep } from "@ringlet/domain/trackers/trackerSchema";
import { describeDelta } from "@ringlet/i18n/describeTracker";
import { memo } from "react";
import { useFormatters } from "../../hooks/useFormatters";
import { ListRow } from "../common/lists/ListRow";

type StepRowProps = { tracker: Tracker; step: TrackerStep };

export const StepRow = memo(function StepRow({ tracker, step }: StepRowProps) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const editorParams = { trackerId: tracker.id, stepId: step.id };

  return (
    <ListRow
      title={describeDelta(tracker, step.delta, formatters)}
      subtitle={formatters.formatDate(step.date, "weekdayDayMonth")}
      onPress={() => navigation.navigate("TrackerStepEditor", editorParams)}
    />
  );
});
