import type { Hue } from "@ringlet/domain/appearance/appearanceSchema";
import type { LocalDate } from "@ringlet/domain/dates/localDate";
import { describeDuration } from "@ringlet/i18n/describeDuration";
import { View } from "react-native";
import { useToday } from "../../../hooks/storeHooks";
import { useFormatters } from "../../../hooks/useFormatters";
import { useTheme } from "../../../theme/ThemeScope";
import { AppText } from "../display/AppText";

const MIN_BAR_HEIGHT = 4;

type DayBarChartProps = {
  days: readonly { date: LocalDate; minutes: number }[];
  hue: Hue;
  /** Returns the text above a bar. Without it the chart is a small, decorative sparkline. */
  formatValue?(minutes: number): string;
};

/** A duration per day. Today's bar is solid. */
export function DayBarChart({ days, hue, formatValue }: DayBarChartProps) {
  const { formatDate } = useFormatters();
  const { hues } = useTheme();
  const today = useToday();
  const maxMinutes = Math.max(1, ...days.map(({ minutes }) => minutes));
  const maxHeight = formatValue ? 110 : 18;
  const summary = days
    .map(({ date, minutes }) => `${formatDate(date, "weekday")}: ${describeDuration(minutes)}`)
    .join(", ");

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      aria-hidden={!formatValue}
      className={`flex-row items-end ${formatValue ? "gap-2" : "gap-1"}`}
    >
      {days.map(({ date, minutes }) => (
        <View key={date} className="flex-1 gap-1">
          {formatValue && minutes > 0 && (
            <AppText variant="micro" tone="textSecondary" className="-mx-1 text-center">
              {formatValue(minutes)}
            </AppText>
          )}
          <View
            className={formatValue ? "rounded-lg" : "rounded"}
            style={{
              height: Math.max(MIN_BAR_HEIGHT, (maxHeight * minutes) / maxMinutes),
              backgroundColor: hues[hue].solid,
              opacity: date === today ? 1 : 0.5,
            }}
          />
          {formatValue && (
            <AppText
              variant="micro"
              tone={date === today ? "text" : "textSecondary"}
              className="text-center"
            >
              {formatDate(date, "weekdayNarrow")}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}
