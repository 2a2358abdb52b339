import { getMonthKey, type MonthKey } from "@ringlet/domain/dates/localDate";
import { HEAT_LEVELS } from "@ringlet/domain/year/heatMap";
import type { MonthSummary } from "@ringlet/domain/year/periodSummary";
import { i18n } from "@ringlet/i18n/i18n";
import { memo } from "react";
import { Pressable, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useToday } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { useHeatColors } from "../common/calendar/useHeatColors";
import { AppText } from "../common/display/AppText";
import { createThumbnailPaths, THUMBNAIL_SIZE } from "./thumbnailPaths";

const t = i18n.getFixedT(null, "year");

type MonthThumbnailProps = { summary: MonthSummary; onOpen(month: MonthKey): void };

export const MonthThumbnail = memo(function MonthThumbnail({
  summary,
  onOpen,
}: MonthThumbnailProps) {
  const { formatDate } = useFormatters();
  const currentMonth = getMonthKey(useToday());
  const widthClassName = useIsLargeText() ? "w-1/3" : "w-1/4";
  const heatColors = useHeatColors();
  const { month, activeDayCount } = summary;
  const startDate = `${month}-01`;
  const paths = createThumbnailPaths(summary);
  const { width, height } = THUMBNAIL_SIZE;

  return (
    <Pressable
      role="button"
      aria-label={t("monthLabel", {
        month: formatDate(startDate, "month"),
        summary: t("activeDays", { count: activeDayCount }),
      })}
      disabled={month > currentMonth}
      onPress={() => onOpen(month)}
      className={`px-1 pb-0.5 active:opacity-70 ${widthClassName}`}
    >
      <AppText variant="caption" tone={month === currentMonth ? "accentText" : "textSecondary"}>
        {formatDate(startDate, "monthShort")}
      </AppText>
      <View style={{ aspectRatio: width / height }}>
        <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          {HEAT_LEVELS.filter((level) => paths[level]).map((level) => (
            <Path key={level} d={paths[level]} fill={heatColors[level].fill} />
          ))}
        </Svg>
      </View>
    </Pressable>
  );
});
