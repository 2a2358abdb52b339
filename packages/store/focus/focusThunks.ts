import { MINUTE_MS, toDateTime } from "@ringlet/domain/dates/localDate";
import { type FocusSession, focusSessionSchema } from "@ringlet/domain/focus/focusSessionSchema";
import {
  toFinishedSession,
  toPausedSession,
  toResumedSession,
} from "@ringlet/domain/focus/focusTransitions";
import { selectSettings } from "../settings/settingsSelectors";
import type { AppThunk } from "../storeTypes";
import { refreshToday } from "../today/todayThunks";
import { selectActiveSession } from "./focusSelectors";
import { focusSessionsDeleted, focusSessionsSaved } from "./focusSessionsSlice";

export function saveSession(session: FocusSession) {
  return focusSessionsSaved([focusSessionSchema.parse(session)]);
}

/** Does nothing while another session is running or paused. */
export function startSession(kind: FocusSession["kind"]): AppThunk {
  return (dispatch, getState, { clock, createId }) => {
    if (selectActiveSession(getState())) return;
    const { focusMinutes, breakMinutes } = selectSettings(getState());
    dispatch(
      saveSession({
        id: createId(),
        date: dispatch(refreshToday()),
        kind,
        state: "running",
        startAt: toDateTime(clock.getTimestamp()),
        endAt: null,
        pausedMs: 0,
        pausedAt: null,
        plannedDurationMs: (kind === "focus" ? focusMinutes : breakMinutes) * MINUTE_MS,
      }),
    );
  };
}

function updateActiveSession(
  getNextSession: (session: FocusSession, now: number) => FocusSession,
): AppThunk {
  return (dispatch, getState, { clock }) => {
    const session = selectActiveSession(getState());
    if (session) dispatch(saveSession(getNextSession(session, clock.getTimestamp())));
  };
}

export const pauseSession = () => updateActiveSession(toPausedSession);

export const resumeSession = () => updateActiveSession(toResumedSession);

/** Ends the active session. `isDiscarded` is true when it was too short to keep. */
export function finishSession(): AppThunk<{ isDiscarded: boolean }> {
  return (dispatch, getState, { clock }) => {
    const session = selectActiveSession(getState());
    if (!session) return { isDiscarded: false };
    const finishedSession = toFinishedSession(session, clock.getTimestamp());
    dispatch(finishedSession ? saveSession(finishedSession) : focusSessionsDeleted([session.id]));
    return { isDiscarded: finishedSession === null };
  };
}
