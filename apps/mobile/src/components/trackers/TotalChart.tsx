import { getDayDifference } from "@ringlet/domain/dates/localDate";
import type { DailyTotal } from "@ringlet/domain/trackers/trackerHistory";
import type { TrackerType } from "@ringlet/domain/trackers/trackerSchema";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, Polygon, Polyline } from "react-native-svg";
import { useToday } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { useTheme } from "../../theme/ThemeScope";
import { AppText } from "../common/display/AppText";
import { Card } from "../common/layout/Card";
import { getTrackerAppearance } from "../common/trackers/getTrackerAppearance";

const WIDTH = 320;
const HEIGHT = 90;
const PADDING = 5;

type TotalChartProps = { type: TrackerType; dailyTotals: DailyTotal[] };

/** The total over time, on an axis from 0. Renders nothing for fewer than two dates. */
export function TotalChart({ type, dailyTotals }: TotalChartProps) {
  const { t } = useTranslation("trackers");
  const { formatNumber, formatShortDate } = useFormatters();
  const today = useToday();
  const { solid, tint } = useTheme().hues[getTrackerAppearance(type).hue];
  const first = dailyTotals[0];
  const last = dailyTotals.at(-1);

  if (!first || !last || first === last) return null;
  const dayCount = getDayDifference(first.date, last.date);
  const maxTotal = Math.max(1, ...dailyTotals.map(({ total }) => total));
  const getPoint = ({ date, total }: DailyTotal) => [
    PADDING + ((WIDTH - 2 * PADDING) * getDayDifference(first.date, date)) / dayCount,
    HEIGHT - PADDING - ((HEIGHT - 2 * PADDING) * Math.max(0, total)) / maxTotal,
  ];
  const areaTotals = [{ ...first, total: 0 }, ...dailyTotals, { ...last, total: 0 }];
  const [lastX, lastY] = getPoint(last);
  const startDate = formatShortDate(first.date, today);
  const endDate = formatShortDate(last.date, today);
  const summary = t("detail.chart", {
    startDate,
    endDate,
    startTotal: formatNumber(first.total),
    endTotal: formatNumber(last.total),
  });

  return (
    <Card accessible role="img" aria-label={summary} className="gap-1 p-4">
      <AppText variant="label">{t("detail.chartTitle")}</AppText>
      <View style={{ aspectRatio: WIDTH / HEIGHT }}>
        <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Polygon points={areaTotals.map(getPoint).join(" ")} fill={tint} />
          <Polyline
            points={dailyTotals.map(getPoint).join(" ")}
            fill="none"
            stroke={solid}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={lastX} cy={lastY} r={PADDING} fill={solid} />
        </Svg>
      </View>
      <View className="flex-row justify-between">
        {[startDate, endDate].map((label) => (
          <AppText key={label} variant="micro" tone="textSecondary">
            {label}
          </AppText>
        ))}
      </View>
    </Card>
  );
}
