import type { Hue } from "@ringlet/domain/appearance/appearanceSchema";
import { getDayOfMonth, type LocalDate } from "@ringlet/domain/dates/localDate";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Pressable, View } from "react-native";
import { useFormatters } from "../../../hooks/useFormatters";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { useTheme } from "../../../theme/ThemeScope";
import { AppText } from "../display/AppText";
import { Icon } from "../display/Icon";
import { getRowLabel } from "./ListRow";

type DatedRowProps = {
  date: LocalDate;
  hue: Hue;
  title: string;
  subtitle?: string;
  onPress(): void;
};

/** A row of a `MonthlyList`. Its tile shows the weekday and the day of the month. */
export function DatedRow({ date, hue, title, subtitle, onPress }: DatedRowProps) {
  const { formatDate, formatNumber } = useFormatters();
  const { hues } = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <Pressable
      role="button"
      aria-label={`${getRowLabel({ title, subtitle })}, ${formatDate(date, "full")}`}
      onPress={() => onPress()}
      className="flex-row items-center gap-3 px-3.5 py-2.5 active:opacity-70"
    >
      <View
        className="h-12 w-12 items-center justify-center self-start rounded-field"
        style={{ backgroundColor: hues[hue].tint }}
      >
        <AppText variant="micro" style={{ color: hues[hue].solid }}>
          {formatDate(date, "weekdayShort")}
        </AppText>
        <AppText variant="cell">{formatNumber(getDayOfMonth(date))}</AppText>
      </View>
      <View className="flex-1">
        <AppText variant={subtitle ? "label" : "body"}>{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" tone="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {!isLargeText && <Icon icon={ChevronRight} tone="outline" />}
    </Pressable>
  );
}
