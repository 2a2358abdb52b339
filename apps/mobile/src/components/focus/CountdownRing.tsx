import type { FocusSession } from "@ringlet/domain/focus/focusSessionSchema";
import { describeDuration } from "@ringlet/i18n/describeDuration";
import { formatCountdown } from "@ringlet/i18n/describeFocusTimer";
import { joinDetails } from "@ringlet/i18n/joinDetails";
import { selectSettings } from "@ringlet/store/settings/settingsSelectors";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import { useTheme } from "../../theme/ThemeScope";
import { AppText } from "../common/display/AppText";
import { TimerRing } from "./TimerRing";

type CountdownRingProps = {
  kind: FocusSession["kind"];
  progress: number;
  remainingMs: number;
  isPaused?: boolean;
};

export function CountdownRing({ kind, progress, remainingMs, isPaused }: CountdownRingProps) {
  const { t } = useTranslation("focus");
  const { fonts } = useTheme();
  const { breakMinutes } = useAppSelector(selectSettings);
  const nextBreakText =
    kind === "focus" && t("timer.nextBreak", { duration: describeDuration(breakMinutes) });
  const caption = joinDetails(t(`kinds.${kind}`), isPaused ? t("timer.paused") : nextBreakText);

  return (
    <TimerRing kind={kind} progress={progress} caption={caption}>
      <AppText
        variant="timer"
        tone={isPaused ? "textSecondary" : "text"}
        // Calm's title font has no tabular figures, so its digits would shift each second.
        style={{ fontFamily: fonts.label, fontVariant: ["tabular-nums"] }}
      >
        {formatCountdown(remainingMs)}
      </AppText>
    </TimerRing>
  );
}
