import { listDailyFastMinutes } from "@ringlet/domain/fasting/dailyFastMinutes";
import { selectFastLog } from "@ringlet/store/fasting/fastSelectors";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAppSelector } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { SECTION_APPEARANCE } from "../../theme/sectionAppearance";
import { PeriodSwitcher } from "../common/calendar/PeriodSwitcher";
import { usePeriodCursor } from "../common/calendar/usePeriodCursor";
import { AppText } from "../common/display/AppText";
import { Card } from "../common/layout/Card";
import { DayBarChart } from "../common/progress/DayBarChart";
import { useOpenFast } from "./useOpenFast";

export function FastWeekCard() {
  const { t } = useTranslation("fasting");
  const { formatNumber } = useFormatters();
  const cursor = usePeriodCursor("week");
  const log = useAppSelector(selectFastLog);
  const { now } = useOpenFast();
  const days = listDailyFastMinutes(log, cursor.range, now);
  const isEmpty = days.every(({ minutes }) => minutes === 0);

  return (
    <Card className="p-1">
      <PeriodSwitcher cursor={cursor} />
      <View className="gap-2 px-3 pb-3">
        <DayBarChart
          days={days}
          hue={SECTION_APPEARANCE.fasting.hue}
          formatValue={(minutes) => formatNumber(Number((minutes / 60).toFixed(1)))}
        />
        <AppText variant="caption" tone="textSecondary" className="text-center">
          {t(isEmpty ? "week.empty" : "week.caption")}
        </AppText>
      </View>
    </Card>
  );
}
