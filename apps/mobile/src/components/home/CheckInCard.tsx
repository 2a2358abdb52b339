import { useNavigation } from "@react-navigation/native";
import { MOODS } from "@ringlet/domain/checkIns/checkInSchema";
import { selectCheckInOnDate } from "@ringlet/store/checkIns/checkInSelectors";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAppSelector, useToday } from "../../hooks/storeHooks";
import { MoodFace } from "../common/display/MoodFace";
import { SectionCard } from "./SectionCard";

export function CheckInCard() {
  const { t } = useTranslation("checkIns");
  const navigation = useNavigation();
  const today = useToday();
  const todayMood = useAppSelector((state) => selectCheckInOnDate(state, today)?.mood);

  return (
    <SectionCard
      section="checkIns"
      summary={todayMood ? t("card.mood", { mood: t(`moods.${todayMood}`) }) : t("question.today")}
      tip={t("card.tip")}
      onPress={() => navigation.navigate("CheckIn")}
    >
      <View className="flex-row gap-0.5">
        {MOODS.map((mood) => (
          <MoodFace
            key={mood}
            mood={mood}
            size={20}
            isDimmed={todayMood !== undefined && mood !== todayMood}
          />
        ))}
      </View>
    </SectionCard>
  );
}
