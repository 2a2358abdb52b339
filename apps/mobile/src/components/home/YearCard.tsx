import { useNavigation } from "@react-navigation/native";
import { addDays, getMonthKey, type LocalDate, listDates } from "@ringlet/domain/dates/localDate";
import { getHeatLevel } from "@ringlet/domain/year/heatMap";
import { sumSummaries } from "@ringlet/domain/year/periodSummary";
import { selectMonthSummary, selectYearMonthSummaries } from "@ringlet/store/year/yearSelectors";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAppSelector, useToday } from "../../hooks/storeHooks";
import { useHeatColors } from "../common/calendar/useHeatColors";
import { SectionCard } from "./SectionCard";

/** The year's active days, over the shades of the last seven days. */
export function YearCard() {
  const { t } = useTranslation("year");
  const navigation = useNavigation();
  const today = useToday();
  const activeDayCount = useAppSelector(
    (state) => sumSummaries(selectYearMonthSummaries(state, today)).activeDayCount,
  );

  return (
    <SectionCard
      section="year"
      summary={activeDayCount > 0 ? t("activeDays", { count: activeDayCount }) : t("card.empty")}
      tip={t("card.tip")}
      onPress={() => navigation.navigate("Tabs", { screen: "Year" })}
    >
      <View className="flex-row gap-1">
        {listDates({ startDate: addDays(today, -6), endDate: today }).map((date) => (
          <DaySwatch key={date} date={date} />
        ))}
      </View>
    </SectionCard>
  );
}

function DaySwatch({ date }: { date: LocalDate }) {
  const heatColors = useHeatColors();
  const level = useAppSelector((state) =>
    getHeatLevel(selectMonthSummary(state, getMonthKey(date)).countsByDate[date] ?? 0),
  );
  return (
    <View className="h-4 flex-1 rounded" style={{ backgroundColor: heatColors[level].fill }} />
  );
}
