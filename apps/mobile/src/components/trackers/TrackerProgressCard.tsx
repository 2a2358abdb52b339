import { isBinaryTracker } from "@ringlet/domain/trackers/trackerSchema";
import type { TrackerStatus } from "@ringlet/domain/trackers/trackerStatus";
import { describeProgress } from "@ringlet/i18n/describeTracker";
import Trophy from "lucide-react-native/icons/trophy";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { getTrackerAppearance } from "../common/trackers/getTrackerAppearance";
import { StatusCard } from "./StatusCard";
import { TotalCard } from "./TotalCard";

export function TrackerProgressCard({ status }: { status: TrackerStatus }) {
  const { t } = useTranslation("trackers");
  const formatters = useFormatters();
  const { tracker, total, isReached } = status;
  const { icon, hue } = getTrackerAppearance(tracker.type);
  const [wasReachedOnMount] = useState(isReached);
  const isBinary = isBinaryTracker(tracker);

  if (isReached) {
    return (
      <StatusCard
        icon={Trophy}
        hue={hue}
        title={t(`types.${tracker.type}.reached`)}
        message={t(`types.${tracker.type}.reachedMessage`)}
        caption={isBinary ? undefined : describeProgress(tracker, total, formatters)}
        hasCelebration={!wasReachedOnMount}
      />
    );
  }
  if (isBinary) {
    return (
      <StatusCard
        icon={icon}
        hue={hue}
        title={t("binary.pending")}
        message={t("binary.pendingMessage")}
      />
    );
  }
  return <TotalCard status={status} hue={hue} />;
}
