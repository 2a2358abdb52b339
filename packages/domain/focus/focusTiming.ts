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

export function getRemainingMs(session: FocusSession, now: number): number {
  return session.plannedDurationMs - getElapsedMs(session, now);
}

/** The elapsed time of a finished `session`, and 0 for a running or paused one. */
export function getRecordedMs(session: FocusSession): number {
  return session.endAt === null ? 0 : getElapsedMs(session, Date.parse(session.endAt));
}

export function hasEndedBy({ endAt }: FocusSession, now: number): boolean {
  return endAt !== null && Date.parse(endAt) <= now;
}
