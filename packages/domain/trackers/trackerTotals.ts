import type { RecordMap } from "../records/recordMap";
import { MAX_AMOUNT, type TrackerStep } from "./trackerSchema";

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

/** Exact, unlike `+`: 0.1 and 0.2 add up to 0.3. */
export function addAmounts(...amounts: number[]): number {
  return fromHundredths(amounts.reduce((sum, amount) => sum + toHundredths(amount), 0));
}

export type TotalIssue = "negativeTotal" | "totalTooLarge";

/** Returns null when `total` is valid. */
export function getTotalIssue(total: number): TotalIssue | null {
  if (total < 0) return "negativeTotal";
  return total > MAX_AMOUNT ? "totalTooLarge" : null;
}
