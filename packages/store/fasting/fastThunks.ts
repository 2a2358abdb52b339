import { toDateTime, toLocalDate } from "@ringlet/domain/dates/localDate";
import {
  type FastDraft,
  type FastIssue,
  getConflictIssue,
  getFastIssue,
} from "@ringlet/domain/fasting/fastDraft";
import { type Fast, fastSchema } from "@ringlet/domain/fasting/fastSchema";
import type { AppThunk } from "../storeTypes";
import { selectFast, selectFastLog, selectOpenFast } from "./fastSelectors";
import { fastsSaved } from "./fastsSlice";

/** Returns the issue, and changes nothing, when the fast would be invalid. */
export type FastThunk = AppThunk<FastIssue | null>;

export function saveFast(draft: FastDraft): FastThunk {
  return (dispatch, getState, { clock, createId }) => {
    const issue = getFastIssue(draft, selectFastLog(getState()), clock.getTimestamp());
    if (issue) return issue;
    const storedFast = selectFast(getState(), draft.id);
    // The stored date must not follow a change of time zone.
    const date =
      storedFast?.startAt === draft.startAt ? storedFast.date : toLocalDate(draft.startAt);
    dispatch(fastsSaved([fastSchema.parse({ ...draft, id: draft.id ?? createId(), date })]));
    return null;
  };
}

/** Restores an earlier version of a fast for Undo, even an open one that has expired. */
export function restoreFast(fast: Fast): FastThunk {
  return (dispatch, getState) => {
    const issue = getConflictIssue(fast, selectFastLog(getState()));
    if (issue === null) dispatch(fastsSaved([fast]));
    return issue;
  };
}

/** Does nothing while a fast is open. */
export function startFast(): FastThunk {
  return (dispatch, getState, { clock }) => {
    if (selectOpenFast(getState())) return null;
    return dispatch(saveFast({ startAt: toDateTime(clock.getTimestamp()), endAt: null }));
  };
}

/** Does nothing unless a fast is open. */
export function endFast(): FastThunk {
  return (dispatch, getState, { clock }) => {
    const openFast = selectOpenFast(getState());
    if (!openFast) return null;
    return dispatch(saveFast({ ...openFast, endAt: toDateTime(clock.getTimestamp()) }));
  };
}
