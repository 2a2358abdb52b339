import type { FocusSession } from "./focusSessionSchema";

/** The time that `session` has run by `now`, without pauses: from 0 to its planned duration. */
export function getElapsedMs(session: FocusSession, now: number): number {
  const stoppedAt = session.endAt ?? session.pausedAt;
  const endTimestamp = stoppedAt === null ? now : Date.parse(stoppedAt);
  const elapsedMs = endTimestamp - Date.parse(session.startAt) - session.pausedMs;
  return Math.min(Math.max(elapsedMs, 0), session.plannedDurationMs);
}

/** When a running `session` reaches its planned duration. A pause in progress is not included. */
export function getPlannedEndTimestamp(session: FocusSession): number {
  return Date.parse(session.startAt) + session.pausedMs + session.plannedDurationMs;
}
