import { useNavigation } from "@react-navigation/native";
import { isBinaryTracker } from "@ringlet/domain/trackers/trackerSchema";
import { joinDetails } from "@ringlet/i18n/joinDetails";
import { selectTrackerStatuses } from "@ringlet/store/trackers/trackerSelectors";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import { SECTION_APPEARANCE } from "../../theme/sectionAppearance";
import { ProgressBar } from "../common/progress/ProgressBar";
import { SectionCard } from "./SectionCard";

/** Summarises the unreached tracker that has the latest step. */
export function TrackersCard() {
  const { t } = useTranslation("trackers");
  const navigation = useNavigation();
  const statuses = useAppSelector(selectTrackerStatuses);
  const status = statuses.find(({ isReached }) => !isReached);
  const percent = status && !isBinaryTracker(status.tracker) ? status.percent : null;
  const summary = status
    ? joinDetails(status.tracker.name, percent !== null && t("detail.percent", { percent }))
    : t("card.reached", { count: statuses.length });

  return (
    <SectionCard
      section="trackers"
      summary={summary}
      tip={t("card.tip")}
      onPress={() => navigation.navigate("Trackers")}
    >
      {percent !== null && (
        <ProgressBar progress={percent / 100} hue={SECTION_APPEARANCE.trackers.hue} />
      )}
    </SectionCard>
  );
}
