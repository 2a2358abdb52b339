import type { Reducer } from "@reduxjs/toolkit";
import type { MonthlyLog } from "@ringlet/domain/records/monthlyLog";
import { createRecordMap } from "@ringlet/domain/records/recordMap";
import type { TrackerStep } from "@ringlet/domain/trackers/trackerSchema";
import { createMonthlyLogSlice } from "../records/createMonthlyLogSlice";
import { trackersDeleted } from "./trackersSlice";

type StepLog = MonthlyLog<TrackerStep>;

const logSlice = createMonthlyLogSlice<TrackerStep>("trackerSteps");

export const { saved: trackerStepsSaved, deleted: trackerStepsDeleted } = logSlice.actions;

/** An unaffected month keeps its reference, so its storage row is not rewritten. */
function removeTrackerSteps(log: StepLog, trackerIds: string[]): StepLog {
  const remainingLog: StepLog = {};
  for (const [month, records] of Object.entries(log)) {
    const steps = Object.values(records);
    const remainingSteps = steps.filter(({ trackerId }) => !trackerIds.includes(trackerId));
    if (remainingSteps.length === steps.length) {
      remainingLog[month] = records;
    } else if (remainingSteps.length > 0) {
      remainingLog[month] = createRecordMap(remainingSteps);
    }
  }
  return remainingLog;
}

/** Also deletes the steps of a deleted tracker. */
const reducer: Reducer<StepLog> = (log = {}, action) =>
  trackersDeleted.match(action)
    ? removeTrackerSteps(log, action.payload)
    : logSlice.reducer(log, action);

export const trackerStepsSlice = { reducer };
