import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { PeriodCursor } from "../common/calendar/usePeriodCursor";
import { Button } from "../common/controls/Button";
import { EmptyState } from "../common/display/EmptyState";
import { RingMark } from "../common/display/RingMark";

export function EmptyPeriod({ cursor: { isCurrent, label } }: { cursor: PeriodCursor }) {
  const { t } = useTranslation("year");
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration={<RingMark size={56} />}
      title={isCurrent ? t("empty.currentTitle") : t("empty.pastTitle", { period: label })}
      message={t(isCurrent ? "empty.currentMessage" : "empty.pastMessage")}
    >
      {isCurrent && (
        <Button
          variant="secondary"
          label={t("empty.action")}
          onPress={() => navigation.navigate("Tabs", { screen: "Today" })}
        />
      )}
    </EmptyState>
  );
}
