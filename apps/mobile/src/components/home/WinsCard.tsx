import { useNavigation } from "@react-navigation/native";
import { selectCurrentMonthWins, selectHasWins } from "@ringlet/store/wins/winSelectors";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import { SectionCard } from "./SectionCard";

export function WinsCard() {
  const { t } = useTranslation("wins");
  const navigation = useNavigation();
  const hasWins = useAppSelector(selectHasWins);
  const monthWinCount = useAppSelector((state) => selectCurrentMonthWins(state).length);

  return (
    <SectionCard
      section="wins"
      summary={hasWins ? t("card.month", { count: monthWinCount }) : t("empty.title")}
      tip={t("card.tip")}
      onPress={() => navigation.navigate("Wins")}
    />
  );
}
