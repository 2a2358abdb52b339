import { sumFocusMinutes } from "@ringlet/domain/focus/focusTotals";
import { describeDuration } from "@ringlet/i18n/describeDuration";
import { selectSessionMonths } from "@ringlet/store/focus/focusSelectors";
import { useTranslation } from "react-i18next";
import type { PageProps } from "../../navigation/routes";
import { Button } from "../common/controls/Button";
import { EmptyState } from "../common/display/EmptyState";
import { Screen } from "../common/layout/Screen";
import { StackHeader } from "../common/layout/StackHeader";
import { MonthlyList } from "../common/lists/MonthlyList";
import { SessionRow } from "./SessionRow";

export function FocusHistoryPage({ navigation }: PageProps<"FocusHistory">) {
  const { t } = useTranslation("focus");

  return (
    <Screen header={<StackHeader title={t("history.title")} />}>
      <MonthlyList
        selectMonths={selectSessionMonths}
        describeTotal={(sessions) => describeDuration(sumFocusMinutes(sessions))}
        renderRow={(session) => <SessionRow session={session} />}
        emptyState={
          <EmptyState title={t("history.empty.title")} message={t("history.empty.message")}>
            <Button label={t("history.empty.action")} onPress={navigation.goBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
