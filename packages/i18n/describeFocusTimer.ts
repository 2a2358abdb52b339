import type { FocusSession } from "@ringlet/domain/focus/focusSessionSchema";
import { getRemainingMs } from "@ringlet/domain/focus/focusTiming";
import { i18n } from "./i18n";
import { joinDetails } from "./joinDetails";

const t = i18n.getFixedT(null, "focus");

/** "17:32". Rounds up, so that "0:00" means finished. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.ceil(remainingMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** "17:32 left" or "Paused · 17:32 left". */
export function describeFocusTimer(session: FocusSession, now: number): string {
  return joinDetails(
    session.state === "paused" && t("timer.paused"),
    t("timer.remaining", { time: formatCountdown(getRemainingMs(session, now)) }),
  );
}
