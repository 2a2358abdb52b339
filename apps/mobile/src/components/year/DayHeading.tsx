import type { LocalDate } from "@ringlet/domain/dates/localDate";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../hooks/useFormatters";
import { AppText } from "../common/display/AppText";
import { SectionHeading } from "../common/layout/SectionHeading";

export function DayHeading({ date, activityCount }: { date: LocalDate; activityCount: number }) {
  const { t } = useTranslation("year");
  const { formatDate } = useFormatters();

  return (
    <View className="gap-1">
      <SectionHeading title={formatDate(date, "weekdayDayMonth")} />
      <AppText variant="caption" tone="textSecondary" className="px-0.5">
        {t("activityCount", { count: activityCount })}
      </AppText>
    </View>
  );
}
