import type { FocusSession } from "@ringlet/domain/focus/focusSessionSchema";
import { getRemainingMs } from "@ringlet/domain/focus/focusTiming";
import { describeFocusTimer } from "@ringlet/i18n/describeFocusTimer";
import { pauseSession, resumeSession } from "@ringlet/store/focus/focusThunks";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../../../hooks/storeHooks";
import { useTimestamp } from "../../../hooks/useTimestamp";

const SECOND_MS = 1000;

/** Re-renders the caller each second while `session` runs. */
export function useCountdown(session: FocusSession) {
  const originTimestamp = Date.parse(session.startAt) + session.pausedMs;
  const now = useTimestamp(session.state === "running" ? SECOND_MS : null, originTimestamp);
  const remainingMs = getRemainingMs(session, now);

  return {
    remainingMs,
    progress: 1 - remainingMs / session.plannedDurationMs,
    description: describeFocusTimer(session, now),
  };
}

/** Returns the props of the button that pauses or resumes `session`. */
export function usePauseToggle(session: FocusSession) {
  const { t } = useTranslation("focus");
  const dispatch = useAppDispatch();

  return session.state === "running"
    ? { icon: Pause, label: t("controls.pause"), onPress: () => dispatch(pauseSession()) }
    : { icon: Play, label: t("controls.resume"), onPress: () => dispatch(resumeSession()) };
}
