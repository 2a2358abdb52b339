import type { CheckIn } from "@ringlet/domain/checkIns/checkInSchema";
import { i18n } from "@ringlet/i18n/i18n";
import { Pressable, View } from "react-native";
import { useFormatters } from "../../hooks/useFormatters";
import { AppText } from "../common/display/AppText";
import { MoodFace } from "../common/display/MoodFace";

const t = i18n.getFixedT(null, "checkIns");

export function CheckInRow({ checkIn, onPress }: { checkIn: CheckIn; onPress(): void }) {
  const { formatDate } = useFormatters();
  const { date, mood, note } = checkIn;

  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row gap-3 px-3.5 py-3 active:opacity-70"
    >
      <MoodFace mood={mood} size={42} />
      <View className="flex-1">
        <AppText variant="label">{t(`moods.${mood}`)}</AppText>
        <AppText variant="caption" tone="textSecondary">
          {formatDate(date, "weekdayDayMonth")}
        </AppText>
        {note ? <AppText className="mt-1">{note}</AppText> : null}
      </View>
    </Pressable>
  );
}
