import { describeDuration } from "@ringlet/i18n/describeDuration";
import {
  selectRecentFocusDays,
  selectRecentFocusMinutes,
  selectTodayFocusMinutes,
} from "@ringlet/store/focus/focusSelectors";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAppSelector } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { SECTION_APPEARANCE } from "../../theme/sectionAppearance";
import { AppText } from "../common/display/AppText";
import { Card } from "../common/layout/Card";
import { DayBarChart } from "../common/progress/DayBarChart";

export function FocusTotalsCard() {
  const { t } = useTranslation("focus");
  const { formatNumber } = useFormatters();
  const isLargeText = useIsLargeText();
  const days = useAppSelector(selectRecentFocusDays);
  const todayMinutes = useAppSelector(selectTodayFocusMinutes);
  const recentMinutes = useAppSelector(selectRecentFocusMinutes);

  return (
    <Card className="gap-3 p-4">
      <View className={`justify-between gap-2 ${isLargeText ? "flex-col" : "flex-row"}`}>
        <Total minutes={todayMinutes} label={t("totals.today")} />
        <Total minutes={recentMinutes} label={t("totals.recent")} isEndAligned={!isLargeText} />
      </View>
      <DayBarChart days={days} hue={SECTION_APPEARANCE.focus.hue} formatValue={formatNumber} />
    </Card>
  );
}

type TotalProps = { minutes: number; label: string; isEndAligned?: boolean };

function Total({ minutes, label, isEndAligned }: TotalProps) {
  const duration = describeDuration(minutes);

  return (
    <View
      accessible
      role="group"
      aria-label={`${duration} ${label}`}
      className={isEndAligned ? "items-end" : "items-start"}
    >
      <AppText variant="title">{duration}</AppText>
      <AppText variant="caption" tone="textSecondary">
        {label}
      </AppText>
    </View>
  );
}
