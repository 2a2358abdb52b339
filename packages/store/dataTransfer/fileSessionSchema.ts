import { MINUTE_MS, toLocalDate } from "@ringlet/domain/dates/localDate";
import { type FocusSession, focusSessionSchema } from "@ringlet/domain/focus/focusSessionSchema";
import { settingsSchema } from "@ringlet/domain/settings/settingsSchema";
import type { z } from "zod";

const { focusMinutes, breakMinutes } = settingsSchema.parse({});
const DEFAULT_DURATIONS_MS = { focus: focusMinutes * MINUTE_MS, break: breakMinutes * MINUTE_MS };

const partialSessionSchema = focusSessionSchema.partial({ date: true, plannedDurationMs: true });

/** A paused session without `pausedAt` is taken to have been paused at `exportedAt`. */
export function createFileSessionSchema(exportedAt: string) {
  return partialSessionSchema
    .refine(({ state, endAt }) => (state === "done") === (endAt !== null), { path: ["endAt"] })
    .refine(({ state, pausedAt }) => state === "paused" || pausedAt === null, {
      path: ["pausedAt"],
    })
    .transform(
      (session): FocusSession => ({
        ...session,
        date: session.date ?? toLocalDate(session.startAt),
        pausedAt: session.state === "paused" ? (session.pausedAt ?? exportedAt) : null,
        plannedDurationMs: session.plannedDurationMs ?? inferPlannedDurationMs(session),
      }),
    )
    .refine(({ plannedDurationMs }) => plannedDurationMs > 0, { path: ["endAt"] });
}

/** Elapsed time is capped at the planned duration, so a finished session's is its whole length. */
function inferPlannedDurationMs(session: z.infer<typeof partialSessionSchema>): number {
  if (session.endAt === null) return DEFAULT_DURATIONS_MS[session.kind];
  return Date.parse(session.endAt) - Date.parse(session.startAt) - session.pausedMs;
}
