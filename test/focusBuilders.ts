import { MINUTE_MS, toDateTime, toLocalDate } from "@ringlet/domain/dates/localDate";
import { type FocusSession, focusSessionSchema } from "@ringlet/domain/focus/focusSessionSchema";

/** Returns a session of 25 planned minutes that runs from the local `startDateTime`. */
export function buildRunningSession(
  startDateTime: string,
  overrides: Partial<FocusSession> = {},
): FocusSession {
  const startTimestamp = Date.parse(startDateTime);
  return focusSessionSchema.parse({
    id: `session-${startTimestamp}`,
    date: toLocalDate(startTimestamp),
    kind: "focus",
    state: "running",
    startAt: toDateTime(startTimestamp),
    pausedMs: 0,
    plannedDurationMs: 25 * MINUTE_MS,
    ...overrides,
  });
}

/** Returns a session that ran for all of its planned `minutes`. */
export function buildFinishedSession(
  startDateTime: string,
  minutes: number,
  overrides: Partial<FocusSession> = {},
): FocusSession {
  return buildRunningSession(startDateTime, {
    state: "done",
    endAt: toDateTime(Date.parse(startDateTime) + minutes * MINUTE_MS),
    plannedDurationMs: minutes * MINUTE_MS,
    ...overrides,
  });
}
