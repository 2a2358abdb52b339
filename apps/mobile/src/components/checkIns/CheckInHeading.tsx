import { addDays, type LocalDate } from "@ringlet/domain/dates/localDate";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useToday } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { AppText } from "../common/display/AppText";
import { useAnnouncement } from "../common/display/useAnnouncement";

export function CheckInHeading({ date }: { date: LocalDate }) {
  const { t } = useTranslation("checkIns");
  const { formatDate } = useFormatters();
  const today = useToday();
  const question = getQuestion();
  useAnnouncement(question);

  function getQuestion() {
    if (date === today) return t("question.today");
    if (date === addDays(today, -1)) return t("question.yesterday");
    return t("question.weekday", { weekday: formatDate(date, "weekday") });
  }

  return (
    <View className="px-2">
      <AppText role="heading" variant="title" className="text-center">
        {question}
      </AppText>
      <AppText variant="caption" tone="textSecondary" className="text-center">
        {formatDate(date, "full")}
      </AppText>
    </View>
  );
}
