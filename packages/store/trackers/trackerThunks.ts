import { type TrackerDraft, trackerSchema } from "@ringlet/domain/trackers/trackerSchema";
import type { AppThunk } from "../storeTypes";
import { trackersSaved } from "./trackersSlice";

/** Creates a tracker when `trackerId` is undefined. Returns the tracker's id. */
export function saveTracker(draft: TrackerDraft, trackerId?: string): AppThunk<string> {
  return (dispatch, _getState, { createId }) => {
    const tracker = trackerSchema.parse({ ...draft, id: trackerId ?? createId() });
    dispatch(trackersSaved([tracker]));
    return tracker.id;
  };
}
