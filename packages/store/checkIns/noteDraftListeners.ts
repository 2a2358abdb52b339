import { createAction } from "@reduxjs/toolkit";
import { lifecycleChanged, storeOpened } from "../lifecycleActions";
import type { StartListening } from "../storeTypes";
import { checkInsSaved } from "./checkInsSlice";
import { selectNoteDraft, selectNoteDraftIssue } from "./noteDraftSelectors";
import { closeNoteDraft, saveNoteDraft } from "./noteDraftThunks";

const AUTOSAVE_DELAY_MS = 500;

export const noteEditorClosed = createAction("checkIns/noteEditorClosed");

export function addNoteDraftListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      checkInsSaved.match(action) || selectNoteDraft(state) !== selectNoteDraft(previousState),
    effect: async (_action, { cancelActiveListeners, delay, dispatch }) => {
      cancelActiveListeners();
      await delay(AUTOSAVE_DELAY_MS);
      dispatch(saveNoteDraft());
    },
  });

  // The editor shows the date of an open draft, so a draft stays open only if it cannot be saved.
  startListening({
    predicate: (action) =>
      noteEditorClosed.match(action) ||
      storeOpened.match(action) ||
      (lifecycleChanged.match(action) && action.payload === "background"),
    effect: (_action, { dispatch, getState }) => {
      if (!selectNoteDraftIssue(getState())) dispatch(closeNoteDraft());
    },
  });
}
