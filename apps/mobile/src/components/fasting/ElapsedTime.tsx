import { MINUTE_MS } from "@ringlet/domain/dates/localDate";
import { describeDuration } from "@ringlet/i18n/describeDuration";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../hooks/useFormatters";
import { AppText } from "../common/display/AppText";

/** A negative `durationMs`, after the clock was set back, is shown as 0. */
export function ElapsedTime({ durationMs }: { durationMs: number }) {
  const { t } = useTranslation("fasting");
  const { formatNumber } = useFormatters();
  const totalMinutes = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  const parts = [
    { value: Math.floor(totalMinutes / 60), unit: t("status.hourUnit") },
    { value: totalMinutes % 60, unit: t("status.minuteUnit") },
  ];

  return (
    <View
      accessible
      role="timer"
      aria-label={t("status.elapsed", { duration: describeDuration(totalMinutes) })}
      className="w-full flex-row flex-wrap justify-center gap-x-3"
    >
      {parts.map(({ value, unit }) => (
        <View key={unit} className="flex-row items-baseline gap-1">
          <AppText variant="timer">{formatNumber(value)}</AppText>
          <AppText variant="title" tone="textSecondary">
            {unit}
          </AppText>
        </View>
      ))}
    </View>
  );
}
