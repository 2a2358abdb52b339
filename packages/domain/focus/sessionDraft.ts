import { z } from "zod";
import { MINUTE_MS, toDateTime, toLocalTime, toTimestamp } from "../dates/localDate";
import { localDateSchema, localTimeSchema } from "../records/fieldSchemas";
import { FOCUS_MINUTES_RANGE } from "../settings/settingsSchema";
import type { FocusSession } from "./focusSessionSchema";
import { getRecordedMs } from "./focusTiming";

export const SESSION_MINUTES_RANGE = { min: 1, max: FOCUS_MINUTES_RANGE.max };

/** The editable fields of a finished session. */
export const sessionDraftSchema = z.object({
  date: localDateSchema,
  startTime: localTimeSchema,
  minutes: z.int().min(SESSION_MINUTES_RANGE.min).max(SESSION_MINUTES_RANGE.max),
});
export type SessionDraft = z.infer<typeof sessionDraftSchema>;

export function createSessionDraft(session: FocusSession): SessionDraft {
  return {
    date: session.date,
    startTime: toLocalTime(session.startAt),
    minutes: Math.floor(getRecordedMs(session) / MINUTE_MS),
  };
}

/** A draft has no seconds, so an unchanged start or duration keeps its stored value. */
export function applySessionDraft(session: FocusSession, draft: SessionDraft): FocusSession {
  const initialDraft = createSessionDraft(session);
  const startTimestamp =
    draft.date === initialDraft.date && draft.startTime === initialDraft.startTime
      ? Date.parse(session.startAt)
      : toTimestamp(draft.date, draft.startTime);
  const durationMs =
    draft.minutes === initialDraft.minutes ? getRecordedMs(session) : draft.minutes * MINUTE_MS;

  return {
    ...session,
    date: draft.date,
    startAt: toDateTime(startTimestamp),
    endAt: toDateTime(startTimestamp + durationMs),
    pausedMs: 0,
    plannedDurationMs: Math.max(session.plannedDurationMs, durationMs),
  };
}
