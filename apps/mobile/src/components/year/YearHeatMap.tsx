import { getMonthKey, type MonthKey } from "@ringlet/domain/dates/localDate";
import type { MonthSummary } from "@ringlet/domain/year/periodSummary";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useToday } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { AppText } from "../common/display/AppText";
import { Card } from "../common/layout/Card";
import { HeatLegend } from "./HeatLegend";
import { MonthThumbnail } from "./MonthThumbnail";

type YearHeatMapProps = { summaries: readonly MonthSummary[]; onOpenMonth(month: MonthKey): void };

export function YearHeatMap({ summaries, onOpenMonth }: YearHeatMapProps) {
  const { t } = useTranslation("year");
  const { formatDate } = useFormatters();
  const currentMonth = getMonthKey(useToday());
  const widthClassName = useIsLargeText() ? "w-1/3" : "w-1/4";

  return (
    <Card className="gap-2 px-2 py-3">
      <View className="flex-row flex-wrap">
        {summaries.map((summary) => {
          const { month, activeDayCount } = summary;
          const startDate = `${month}-01`;
          return (
            <Pressable
              key={month}
              role="button"
              aria-label={t("monthLabel", {
                month: formatDate(startDate, "month"),
                summary: t("activeDays", { count: activeDayCount }),
              })}
              disabled={month > currentMonth}
              onPress={() => onOpenMonth(month)}
              className={`px-1 pb-0.5 active:opacity-70 ${widthClassName}`}
            >
              <AppText
                variant="caption"
                tone={month === currentMonth ? "accentText" : "textSecondary"}
              >
                {formatDate(startDate, "monthShort")}
              </AppText>
              <MonthThumbnail summary={summary} />
            </Pressable>
          );
        })}
      </View>
      <HeatLegend />
    </Card>
  );
}
