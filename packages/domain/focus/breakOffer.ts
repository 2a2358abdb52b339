import { MINUTE_MS } from "../dates/localDate";
import type { FocusSession } from "./focusSessionSchema";
import { getPlannedEndTimestamp, getRecordedMs } from "./focusTiming";

const OFFER_DURATION_MS = 30 * MINUTE_MS;

/** Whether `latestSession` is a focus session that recently reached its planned duration. */
export function isBreakOffered(latestSession: FocusSession, now: number): boolean {
  return (
    latestSession.kind === "focus" &&
    getRecordedMs(latestSession) === latestSession.plannedDurationMs &&
    now - getPlannedEndTimestamp(latestSession) < OFFER_DURATION_MS
  );
}
