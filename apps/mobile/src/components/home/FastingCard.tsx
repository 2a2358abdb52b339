import { useNavigation } from "@react-navigation/native";
import { isFastExpired } from "@ringlet/domain/fasting/fastLog";
import { describeFastStart } from "@ringlet/i18n/describeFast";
import { selectIsAgeConfirmed, selectOpenFast } from "@ringlet/store/fasting/fastSelectors";
import { useTranslation } from "react-i18next";
import { useAppSelector, useToday } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { useTimestamp } from "../../hooks/useTimestamp";
import { SectionCard } from "./SectionCard";

export function FastingCard() {
  const { t } = useTranslation("fasting");
  const navigation = useNavigation();
  const formatters = useFormatters();
  const today = useToday();
  const now = useTimestamp(null);
  const isAgeConfirmed = useAppSelector(selectIsAgeConfirmed);
  const openFast = useAppSelector(selectOpenFast);

  function getSummary() {
    if (!isAgeConfirmed) return t("card.gated");
    if (!openFast) return t("status.idle.title");
    if (isFastExpired(openFast, now)) return t("card.expired");
    return t("status.started", { dateTime: describeFastStart(openFast, today, formatters) });
  }

  return (
    <SectionCard
      section="fasting"
      summary={getSummary()}
      tip={t("card.tip")}
      onPress={() => navigation.navigate("Fasting")}
    />
  );
}
