import type { StepMonth } from "./trackerHistory";
import type { Tracker } from "./trackerSchema";
import { fromHundredths, toHundredths } from "./trackerTotals";

export type TrackerStatus = {
  tracker: Tracker;
  total: number;
  /** Rounded down, so 100 always means reached. Null without a target. */
  percent: number | null;
  isReached: boolean;
  /** 0 when the tracker has no steps. */
  lastStepTimestamp: number;
};

/** `history` is ordered newest first. */
export function getTrackerStatus(tracker: Tracker, history: readonly StepMonth[]): TrackerStatus {
  const hundredths = history.reduce((sum, month) => sum + month.hundredths, 0);
  const percent =
    tracker.target === null
      ? null
      : Math.min(100, Math.floor((100 * hundredths) / toHundredths(tracker.target)));
  const lastStep = history[0]?.steps[0];
  return {
    tracker,
    total: fromHundredths(hundredths),
    percent,
    isReached: percent === 100,
    lastStepTimestamp: lastStep ? Date.parse(lastStep.at) : 0,
  };
}
