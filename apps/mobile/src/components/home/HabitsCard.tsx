import { useNavigation } from "@react-navigation/native";
import { selectActiveHabits } from "@ringlet/store/habits/habitSelectors";
import { selectDaySummary } from "@ringlet/store/today/todaySelectors";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { useAppSelector } from "../../hooks/storeHooks";
import { SECTION_APPEARANCE } from "../../theme/sectionAppearance";
import { ProgressBar } from "../common/progress/ProgressBar";
import { SectionCard } from "./SectionCard";

export function HabitsCard() {
  const { t } = useTranslation("habits");
  const navigation = useNavigation();
  const hasHabits = useAppSelector((state) => selectActiveHabits(state).length > 0);
  const { doneCount, dueCount, totalCount } = useAppSelector(
    (state) => selectDaySummary(state, "habits"),
    shallowEqual,
  );

  return (
    <SectionCard
      section="habits"
      summary={hasHabits ? t("card.remaining", { count: dueCount }) : t("card.empty")}
      tip={t("card.tip")}
      onPress={() => navigation.navigate("Habits")}
    >
      {totalCount > 0 && (
        <ProgressBar progress={doneCount / totalCount} hue={SECTION_APPEARANCE.habits.hue} />
      )}
    </SectionCard>
  );
}
