import { useNavigation } from "@react-navigation/native";
import { isBinaryTracker } from "@ringlet/domain/trackers/trackerSchema";
import type { TrackerStatus } from "@ringlet/domain/trackers/trackerStatus";
import { describeTrackerStatus } from "@ringlet/i18n/describeTracker";
import { useFormatters } from "../../hooks/useFormatters";
import { ListRow } from "../common/lists/ListRow";
import { ProgressBar } from "../common/progress/ProgressBar";
import { getTrackerAppearance } from "../common/trackers/getTrackerAppearance";

export function TrackerRow({ status }: { status: TrackerStatus }) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { tracker, percent, isReached } = status;
  const appearance = getTrackerAppearance(tracker.type);
  const hasProgressBar = percent !== null && !isReached && !isBinaryTracker(tracker);

  return (
    <ListRow
      {...appearance}
      title={tracker.name}
      subtitle={describeTrackerStatus(status, formatters)}
      onPress={() => navigation.navigate("TrackerDetail", { trackerId: tracker.id })}
    >
      {hasProgressBar && <ProgressBar progress={percent / 100} hue={appearance.hue} />}
    </ListRow>
  );
}
