import { createMonthlyLog } from "@ringlet/domain/records/monthlyLog";
import { createRecordMap } from "@ringlet/domain/records/recordMap";
import {
  type Tracker,
  trackerSchema,
  trackerStepSchema,
} from "@ringlet/domain/trackers/trackerSchema";

export const TRACKER_ID = "tracker-1";

export function buildTracker(overrides: Partial<Tracker> = {}): Tracker {
  const defaults = { id: TRACKER_ID, type: "book", name: "Emma", unit: "pages", target: 300 };
  return trackerSchema.parse({ ...defaults, ...overrides });
}

/** Returns the slices for one tracker. `deltas` maps date to delta, and a step's id is its date. */
export function buildTrackerData(deltas: Record<string, number>, overrides: Partial<Tracker> = {}) {
  const tracker = buildTracker(overrides);
  const steps = Object.entries(deltas).map(([date, delta]) =>
    trackerStepSchema.parse({
      id: date,
      trackerId: tracker.id,
      date,
      delta,
      at: `${date}T12:00:00.000Z`,
    }),
  );
  return { trackers: createRecordMap([tracker]), trackerSteps: createMonthlyLog(steps) };
}
