import { HEAT_LEVELS, type HeatLevel, MIN_COUNTS_BY_LEVEL } from "@ringlet/domain/year/heatMap";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../hooks/useFormatters";
import { useHeatColors } from "../common/calendar/useHeatColors";
import { AppText } from "../common/display/AppText";

export const HeatLegend = memo(function HeatLegend() {
  const { t } = useTranslation("year");
  const { formatNumber } = useFormatters();
  const heatColors = useHeatColors();

  function describeLevel(level: HeatLevel) {
    const min = formatNumber(MIN_COUNTS_BY_LEVEL[level]);
    const nextMinCount = MIN_COUNTS_BY_LEVEL[level + 1];
    if (nextMinCount === undefined) return t("legend.openRange", { min });
    return t("legend.range", { min, max: formatNumber(nextMinCount - 1) });
  }

  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3 gap-y-1 px-1.5">
      <AppText variant="micro" tone="textSecondary">
        {t("legend.title")}
      </AppText>
      <View className="flex-row gap-2.5">
        {HEAT_LEVELS.filter((level) => level > 0).map((level) => (
          <View key={level} className="flex-row items-center gap-1">
            <View className="h-3 w-3 rounded" style={{ backgroundColor: heatColors[level].fill }} />
            <AppText variant="micro" tone="textSecondary">
              {describeLevel(level)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
});
