import { toLocalDate } from "@ringlet/domain/dates/localDate";
import { type TrackerStep, trackerStepSchema } from "@ringlet/domain/trackers/trackerSchema";
import {
  fromHundredths,
  sumHundredthsByTracker,
  toHundredths,
} from "@ringlet/domain/trackers/trackerTotals";
import type { FileRecords } from "./fileRecordSchemas";
import { parseField } from "./parseField";

/**
 * A tracker's total is the sum of its steps. Returns one step, dated `exportedAt`, for each tracker
 * whose `current` differs from that sum, so that its total equals `current` after the import.
 */
export function createBalancingSteps(
  { trackers, trackerSteps }: FileRecords,
  exportedAt: string,
  createId: () => string,
): TrackerStep[] {
  const totals = sumHundredthsByTracker(trackerSteps);

  return trackers.flatMap(({ id: trackerId, current }, index) => {
    if (current === undefined) return [];
    const difference = fromHundredths(toHundredths(current) - (totals[trackerId] ?? 0));
    if (difference === 0) return [];
    const path = ["data", "trackers", index, "current"];
    const delta = parseField(trackerStepSchema.shape.delta, difference, path);
    return { id: createId(), trackerId, date: toLocalDate(exportedAt), delta, at: exportedAt };
  });
}
