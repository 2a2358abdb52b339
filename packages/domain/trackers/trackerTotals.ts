import type { RecordMap } from "../records/recordMap";
import type { TrackerStep } from "./trackerSchema";

export function toHundredths(amount: number): number {
  return Math.round(amount * 100);
}

export function fromHundredths(hundredths: number): number {
  return hundredths / 100;
}

/** Returns each tracker's total in integer hundredths, by tracker id. A total below 0 is invalid. */
export function sumHundredthsByTracker(
  steps: readonly Pick<TrackerStep, "trackerId" | "delta">[],
): RecordMap<number> {
  const totals: RecordMap<number> = {};
  for (const { trackerId, delta } of steps) {
    totals[trackerId] = (totals[trackerId] ?? 0) + toHundredths(delta);
  }
  return totals;
}
