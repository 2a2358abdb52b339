import type { Hue } from "@ringlet/domain/appearance/appearanceSchema";
import type { TrackerStatus } from "@ringlet/domain/trackers/trackerStatus";
import { describeAmount, describeRemaining } from "@ringlet/i18n/describeTracker";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../hooks/useFormatters";
import { AppText } from "../common/display/AppText";
import { Card } from "../common/layout/Card";
import { ProgressBar } from "../common/progress/ProgressBar";

export function TotalCard({ status, hue }: { status: TrackerStatus; hue: Hue }) {
  const { t } = useTranslation("trackers");
  const formatters = useFormatters();
  const { tracker, total, percent } = status;

  function getCaption() {
    if (tracker.target === null) return t("detail.noTarget");
    const amount = describeAmount(tracker, tracker.target, formatters);
    return t("detail.ofTarget", { target: t(`types.${tracker.type}.progress`, { amount }) });
  }

  return (
    <Card accessible className="p-4">
      <AppText variant="display">{describeAmount(tracker, total, formatters)}</AppText>
      <AppText variant="caption" tone="textSecondary">
        {getCaption()}
      </AppText>
      {percent !== null && (
        <View className="mt-3 gap-2">
          <ProgressBar progress={percent / 100} hue={hue} />
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <AppText variant="control">{t("detail.percent", { percent })}</AppText>
            <AppText variant="control">{describeRemaining(status, formatters)}</AppText>
          </View>
        </View>
      )}
    </Card>
  );
}
