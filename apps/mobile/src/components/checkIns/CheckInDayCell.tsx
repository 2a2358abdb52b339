import type { Mood } from "@ringlet/domain/checkIns/checkInSchema";
import { getDayOfMonth, type LocalDate } from "@ringlet/domain/dates/localDate";
import { i18n } from "@ringlet/i18n/i18n";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";
import { useToday } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { SelectableDay } from "../common/calendar/SelectableDay";
import { AppText } from "../common/display/AppText";
import { Icon } from "../common/display/Icon";
import { MoodFace } from "../common/display/MoodFace";

const t = i18n.getFixedT(null, "checkIns");

type CheckInDayCellProps = {
  date: LocalDate;
  mood: Mood | undefined;
  isSelected: boolean;
  onPress(): void;
};

export function CheckInDayCell({ date, mood, isSelected, onPress }: CheckInDayCellProps) {
  const { formatDate, formatNumber } = useFormatters();
  const today = useToday();
  // A change of time zone can leave a check-in on a future date, and it must stay editable.
  const isDisabled = date > today && !mood;

  return (
    <SelectableDay
      label={t("history.day", {
        date: formatDate(date, "weekdayDayMonth"),
        mood: t(mood ? `moods.${mood}` : "history.noMood"),
      })}
      isSelected={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
    >
      <View className="mt-1 h-8 w-8 items-center justify-center rounded-full bg-muted">
        {mood !== undefined && <MoodFace mood={mood} size={34} />}
        {!mood && !isDisabled && <Icon icon={Plus} tone="outline" size={14} />}
      </View>
      <AppText
        variant="micro"
        tone={date === today ? "accentText" : "textSecondary"}
        className="mt-px mb-1"
      >
        {formatNumber(getDayOfMonth(date))}
      </AppText>
    </SelectableDay>
  );
}
