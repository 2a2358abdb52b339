import { useNavigation } from "@react-navigation/native";
import { selectEarliestDueDate } from "@ringlet/store/recurringItems/recurringItemSelectors";
import { selectDaySummary } from "@ringlet/store/today/todaySelectors";
import { useTranslation } from "react-i18next";
import { useAppSelector, useToday } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { SectionCard } from "./SectionCard";

export function RecurringItemsCard() {
  const { t } = useTranslation("recurringItems");
  const { formatShortDate } = useFormatters();
  const navigation = useNavigation();
  const today = useToday();
  const dueCount = useAppSelector((state) => selectDaySummary(state, "recurringItems").dueCount);
  const earliestDueDate = useAppSelector(selectEarliestDueDate);

  function describeSummary() {
    if (!earliestDueDate) return t("card.empty");
    if (dueCount > 0) return t("card.dueCount", { count: dueCount });
    return t("card.nextDue", { date: formatShortDate(earliestDueDate, today) });
  }

  return (
    <SectionCard
      section="recurringItems"
      summary={describeSummary()}
      tip={t("card.tip")}
      onPress={() => navigation.navigate("RecurringItems")}
    />
  );
}
