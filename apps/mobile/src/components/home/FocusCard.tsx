import { useNavigation } from "@react-navigation/native";
import type { FocusSession } from "@ringlet/domain/focus/focusSessionSchema";
import { describeDuration } from "@ringlet/i18n/describeDuration";
import { joinDetails } from "@ringlet/i18n/joinDetails";
import {
  selectActiveSession,
  selectRecentFocusDays,
  selectTodayFocusMinutes,
} from "@ringlet/store/focus/focusSelectors";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import { SESSION_APPEARANCE } from "../common/focus/sessionAppearance";
import { useCountdown } from "../common/focus/sessionHooks";
import { DayBarChart } from "../common/progress/DayBarChart";
import { ProgressBar } from "../common/progress/ProgressBar";
import { SectionCard } from "./SectionCard";

export function FocusCard() {
  const activeSession = useAppSelector(selectActiveSession);
  return activeSession ? <CountdownCard session={activeSession} /> : <TotalsCard />;
}

function CountdownCard({ session }: { session: FocusSession }) {
  const { t } = useTranslation("focus");
  const { progress, description } = useCountdown(session);

  return (
    <BaseCard summary={joinDetails(session.kind === "break" && t("kinds.break"), description)}>
      <ProgressBar progress={progress} hue={SESSION_APPEARANCE[session.kind].hue} />
    </BaseCard>
  );
}

function TotalsCard() {
  const { t } = useTranslation("focus");
  const days = useAppSelector(selectRecentFocusDays);
  const todayMinutes = useAppSelector(selectTodayFocusMinutes);
  const duration = describeDuration(todayMinutes);

  return (
    <BaseCard summary={todayMinutes > 0 ? t("card.today", { duration }) : t("card.empty")}>
      {days.some(({ minutes }) => minutes > 0) && (
        <DayBarChart days={days} hue={SESSION_APPEARANCE.focus.hue} />
      )}
    </BaseCard>
  );
}

function BaseCard(props: { summary: string; children: ReactNode }) {
  const { t } = useTranslation("focus");
  const navigation = useNavigation();

  return (
    <SectionCard
      {...props}
      section="focus"
      tip={t("card.tip")}
      onPress={() => navigation.navigate("Focus")}
    />
  );
}
