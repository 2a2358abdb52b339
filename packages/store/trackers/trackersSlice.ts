import type { Tracker } from "@ringlet/domain/trackers/trackerSchema";
import { createRecordMapSlice } from "../records/createRecordMapSlice";

export const trackersSlice = createRecordMapSlice<Tracker>("trackers");

export const { saved: trackersSaved, deleted: trackersDeleted } = trackersSlice.actions;
