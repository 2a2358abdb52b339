import { MINUTE_MS } from "../dates/localDate";
import type { FocusSession } from "./focusSessionSchema";
import { getRecordedMs } from "./focusTiming";

/** Counts finished focus sessions only, and rounds the sum down to whole minutes. */
export function sumFocusMinutes(sessions: readonly FocusSession[]): number {
  const totalMs = sessions
    .filter(({ kind }) => kind === "focus")
    .reduce((sum, session) => sum + getRecordedMs(session), 0);
  return Math.floor(totalMs / MINUTE_MS);
}
