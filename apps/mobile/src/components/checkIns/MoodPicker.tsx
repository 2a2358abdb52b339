import { MOODS, type Mood } from "@ringlet/domain/checkIns/checkInSchema";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { getMoodHue } from "../../theme/moodDrawings";
import { AppText } from "../common/display/AppText";
import { MoodFace } from "../common/display/MoodFace";
import { DoneMark } from "../common/progress/DoneMark";

type MoodPickerProps = { value: Mood | undefined; onChange(mood: Mood): void };

/** A row of five faces, or a column with large text. */
export function MoodPicker({ value, onChange }: MoodPickerProps) {
  const { t } = useTranslation("checkIns");
  const isLargeText = useIsLargeText();

  return (
    <View
      role="radiogroup"
      aria-label={t("moodLabel")}
      className={isLargeText ? "flex-col gap-2 px-3" : "flex-row gap-0 px-0"}
    >
      {MOODS.map((mood) => {
        const isSelected = mood === value;
        return (
          <Pressable
            key={mood}
            role="radio"
            aria-label={t(`moods.${mood}`)}
            aria-checked={isSelected}
            onPress={() => onChange(mood)}
            className={`items-center active:opacity-70 ${isLargeText ? "flex-row gap-4" : "flex-1 flex-col gap-1.5"}`}
          >
            <View>
              <MoodFace mood={mood} size={52} isDimmed={value !== undefined && !isSelected} />
              {isSelected && (
                <View className="absolute -top-1.5 -right-1.5 rounded-full bg-surface p-0.5">
                  <DoneMark isAnimated hue={getMoodHue(mood)} size={20} />
                </View>
              )}
            </View>
            <AppText variant="control" tone={isSelected ? "text" : "textSecondary"}>
              {t(`moods.${mood}`)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
