import type { LocalDate } from "@ringlet/domain/dates/localDate";
import { deviceStateChanged } from "../settings/deviceStateSlice";
import type { AppThunk } from "../storeTypes";
import { selectCheckInOnDate } from "./checkInSelectors";
import { saveCheckIn } from "./checkInThunks";
import { selectNoteDraft, selectNoteDraftIssue } from "./noteDraftSelectors";

// The draft is one storage value, and Android cannot read a value above about 2 MB.
const MAX_DRAFT_LENGTH = 100_000;

/** Stores `note` without validating it, so that it survives the end of the process. */
export function updateNoteDraft(date: LocalDate, note: string): AppThunk {
  return (dispatch) => {
    dispatch(deviceStateChanged({ noteDraft: { date, note: note.slice(0, MAX_DRAFT_LENGTH) } }));
  };
}

/** Copies the draft to the check-in of its date, unless the draft has an issue. */
export function saveNoteDraft(): AppThunk {
  return (dispatch, getState) => {
    const draft = selectNoteDraft(getState());
    const checkIn = draft && selectCheckInOnDate(getState(), draft.date);
    if (!checkIn || selectNoteDraftIssue(getState())) return;
    const note = draft.note.trim() || null;
    if (note !== checkIn.note) dispatch(saveCheckIn({ ...checkIn, note }));
  };
}

/** Saves the draft and removes it. The text of a draft that has an issue is discarded. */
export function closeNoteDraft(): AppThunk {
  return (dispatch) => {
    dispatch(saveNoteDraft());
    dispatch(deviceStateChanged({ noteDraft: null }));
  };
}
