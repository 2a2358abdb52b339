import type { TrackerStep } from "@ringlet/domain/trackers/trackerSchema";
import { createMonthlyLogSlice } from "../records/createMonthlyLogSlice";

export const trackerStepsSlice = createMonthlyLogSlice<TrackerStep>("trackerSteps");

export const { saved: trackerStepsSaved, deleted: trackerStepsDeleted } = trackerStepsSlice.actions;
