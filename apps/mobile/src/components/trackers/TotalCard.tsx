import type { Hue } from "@ringlet/domain/appearance/appearanceSchema";
import { isMoneyType } from "@ringlet/domain/trackers/trackerSchema";
import type { TrackerStatus } from "@ringlet/domain/trackers/trackerStatus";
import { describeAmount, describeRemaining, formatAmount } from "@ringlet/i18n/describeTracker";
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
  // With a target, the caption names the unit: "45", then "of 650 pages read".
  const totalText =
    tracker.target === null || isMoneyType(tracker.type)
      ? describeAmount(tracker, total, formatters)
      : formatAmount(tracker, total, formatters);

  function getCaption() {
    if (tracker.target === null) return t("detail.noTarget");
    const amount = describeAmount(tracker, tracker.target, formatters);
    return t("detail.ofTarget", { target: t(`types.${tracker.type}.progress`, { amount }) });
  }

  return (
    <Card accessible className="p-4">
      <AppText variant="display">{totalText}</AppText>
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
