import { getDayOfMonth, type LocalDate } from "@ringlet/domain/dates/localDate";
import { getHeatLevel } from "@ringlet/domain/year/heatMap";
import type { MonthSummary } from "@ringlet/domain/year/periodSummary";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useToday } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { MonthCalendar } from "../common/calendar/MonthCalendar";
import { SelectableDay } from "../common/calendar/SelectableDay";
import { useHeatColors } from "../common/calendar/useHeatColors";
import { AppText } from "../common/display/AppText";
import { Card } from "../common/layout/Card";
import { HeatLegend } from "./HeatLegend";

type MonthHeatMapProps = {
  summary: MonthSummary;
  selectedDate: LocalDate | null;
  onSelectDate(date: LocalDate): void;
};

export function MonthHeatMap({ summary, selectedDate, onSelectDate }: MonthHeatMapProps) {
  const { t } = useTranslation("year");
  const { formatDate, formatNumber } = useFormatters();
  const heatColors = useHeatColors();
  const today = useToday();

  function renderDay(date: LocalDate) {
    const activityCount = summary.countsByDate[date] ?? 0;
    const { fill, textTone } = heatColors[getHeatLevel(activityCount)];
    const isDisabled = date > today && activityCount === 0;
    return (
      <SelectableDay
        label={t("dayLabel", {
          date: formatDate(date, "weekdayDayMonth"),
          summary: t("activityCount", { count: activityCount }),
        })}
        isSelected={date === selectedDate}
        isDisabled={isDisabled}
        onPress={() => onSelectDate(date)}
      >
        {/* Android would lose the radius of a flattened view that later gains a background. */}
        <View
          collapsable={false}
          className="h-[42px] w-full items-center justify-center rounded-[9px]"
          style={{ backgroundColor: isDisabled ? undefined : fill }}
        >
          <AppText
            variant="cell"
            tone={textTone}
            className={date === today ? "underline" : "no-underline"}
          >
            {formatNumber(getDayOfMonth(date))}
          </AppText>
        </View>
      </SelectableDay>
    );
  }

  return (
    <Card className="gap-2 px-2 py-3">
      <MonthCalendar monthStartDate={`${summary.month}-01`} renderDay={renderDay} />
      <HeatLegend />
      {selectedDate === null && (
        <AppText variant="caption" tone="textSecondary" className="mt-1 text-center">
          {t("dayHint")}
        </AppText>
      )}
    </Card>
  );
}
