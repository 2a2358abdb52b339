import {
  type LocalDate,
  toDateTime,
  toLocalTime,
  toTimestamp,
} from "@ringlet/domain/dates/localDate";
import {
  type TrackerStep,
  type TrackerStepDraft,
  trackerStepSchema,
} from "@ringlet/domain/trackers/trackerSchema";
import { addAmounts, getTotalIssue, type TotalIssue } from "@ringlet/domain/trackers/trackerTotals";
import type { AppThunk } from "../storeTypes";
import { refreshToday } from "../today/todayThunks";
import { selectTrackerStatus, selectTrackerStep } from "./trackerSelectors";
import { trackerStepsDeleted, trackerStepsSaved } from "./trackerStepsSlice";

/** Returns the issue, and changes nothing, when the resulting total would be invalid. */
type StepThunk = AppThunk<TotalIssue | null>;

/** Inserts or replaces `step`. Does nothing when its tracker has been deleted. */
export function saveTrackerStep(step: TrackerStep): StepThunk {
  return (dispatch, getState) => {
    const status = selectTrackerStatus(getState(), step.trackerId);
    if (!status) return null;
    const previousDelta = selectTrackerStep(getState(), step.id)?.delta ?? 0;
    const issue = getTotalIssue(addAmounts(status.total, -previousDelta, step.delta));
    if (issue === null) dispatch(trackerStepsSaved([trackerStepSchema.parse(step)]));
    return issue;
  };
}

/** `date` defaults to today. */
export function addTrackerStep(
  trackerId: string,
  delta: number,
  date?: LocalDate,
): AppThunk<{ stepId: string; issue: TotalIssue | null }> {
  return (dispatch, _getState, { clock, createId }) => {
    const today = dispatch(refreshToday());
    const at = toDateTime(clock.getTimestamp());
    const step = setStepDate({ id: createId(), trackerId, delta, date: today, at }, date ?? today);
    return { stepId: step.id, issue: dispatch(saveTrackerStep(step)) };
  };
}

export function updateTrackerStep(step: TrackerStep, { date, delta }: TrackerStepDraft): StepThunk {
  return saveTrackerStep(setStepDate({ ...step, delta }, date));
}

export function deleteTrackerStep(stepId: string): StepThunk {
  return (dispatch, getState) => {
    const step = selectTrackerStep(getState(), stepId);
    const status = selectTrackerStatus(getState(), step?.trackerId);
    if (!step || !status) return null;
    const issue = getTotalIssue(addAmounts(status.total, -step.delta));
    if (issue === null) dispatch(trackerStepsDeleted([stepId]));
    return issue;
  };
}

/** Moves `at` to the same time of day on `date`. */
function setStepDate(step: TrackerStep, date: LocalDate): TrackerStep {
  if (date === step.date) return step;
  return { ...step, date, at: toDateTime(toTimestamp(date, toLocalTime(step.at))) };
}
