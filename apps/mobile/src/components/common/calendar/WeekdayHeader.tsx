import { WEEKDAY_INDEXES } from "@ringlet/domain/dates/weekdays";
import { View } from "react-native";
import { useFormatters } from "../../../hooks/useFormatters";
import { AppText } from "../display/AppText";

export function WeekdayHeader() {
  const { formatWeekday } = useFormatters();

  return (
    <View aria-hidden className="flex-row pb-1">
      {WEEKDAY_INDEXES.map((weekdayIndex) => (
        <AppText
          key={weekdayIndex}
          variant="micro"
          tone="textSecondary"
          className="flex-1 text-center"
        >
          {formatWeekday(weekdayIndex, "weekdayNarrow")}
        </AppText>
      ))}
    </View>
  );
}
