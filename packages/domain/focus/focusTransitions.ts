import { MINUTE_MS, toDateTime } from "../dates/localDate";
import type { FocusSession } from "./focusSessionSchema";
import { getElapsedMs } from "./focusTiming";

const MIN_SESSION_MS = MINUTE_MS;

export function toPausedSession(session: FocusSession, now: number): FocusSession {
  if (session.state !== "running") return session;
  return { ...session, state: "paused", pausedAt: toDateTime(now) };
}

/** Keeps the elapsed time. `startAt` changes only when the clock was set back too far for that. */
export function toResumedSession(session: FocusSession, now: number): FocusSession {
  if (session.pausedAt === null) return session;
  const originTimestamp = now - getElapsedMs(session, now);
  const startTimestamp = Math.min(Date.parse(session.startAt), originTimestamp);
  return {
    ...session,
    state: "running",
    startAt: toDateTime(startTimestamp),
    pausedAt: null,
    pausedMs: originTimestamp - startTimestamp,
  };
}

/** Ends `session` at the last instant that it ran. Returns null when it is too short to keep. */
export function toFinishedSession(session: FocusSession, now: number): FocusSession | null {
  const elapsedMs = getElapsedMs(session, now);
  if (elapsedMs < MIN_SESSION_MS) return null;
  const endAt = toDateTime(Date.parse(session.startAt) + session.pausedMs + elapsedMs);
  return { ...session, state: "done", pausedAt: null, endAt };
}
