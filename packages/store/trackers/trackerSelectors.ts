import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { findRecord, listMonthsNewestFirst } from "@ringlet/domain/records/monthlyLog";
import type { RecordMap } from "@ringlet/domain/records/recordMap";
import { groupStepsByTracker, type StepMonth } from "@ringlet/domain/trackers/trackerHistory";
import { getTrackerStatus } from "@ringlet/domain/trackers/trackerStatus";
import type { RootState } from "../storeTypes";

const EMPTY_HISTORY: readonly StepMonth[] = [];

const selectTrackers = (state: RootState) => state.data.trackers;

const selectStepLog = (state: RootState) => state.data.trackerSteps;

/** Memoized per month, so that a change reads the steps of only its own month. */
const getStepGroups = weakMapMemoize(groupStepsByTracker);

const selectHistories = createSelector([selectStepLog], (log) => {
  const histories: RecordMap<StepMonth[]> = {};
  for (const month of listMonthsNewestFirst(log)) {
    for (const [trackerId, stepMonth] of Object.entries(getStepGroups(log[month] ?? {}))) {
      histories[trackerId] ??= [];
      histories[trackerId].push(stepMonth);
    }
  }
  return histories;
});

/** The months in which the tracker has steps, newest first. */
export const selectTrackerHistory = (state: RootState, trackerId: string) =>
  selectHistories(state)[trackerId] ?? EMPTY_HISTORY;

/** The status of every tracker, with the latest step first. */
export const selectTrackerStatuses = createSelector(
  [selectTrackers, selectHistories],
  (trackers, histories) =>
    Object.values(trackers)
      .map((tracker) => getTrackerStatus(tracker, histories[tracker.id] ?? EMPTY_HISTORY))
      .sort((left, right) => right.lastStepTimestamp - left.lastStepTimestamp),
);

export const selectTrackerStatus = (state: RootState, trackerId: string | undefined) =>
  selectTrackerStatuses(state).find(({ tracker }) => tracker.id === trackerId);

export const selectTrackerStep = (state: RootState, stepId: string | undefined) =>
  stepId === undefined ? null : findRecord(selectStepLog(state), stepId);
