import { addDays } from "@ringlet/domain/dates/localDate";
import { createMonthlyLog } from "@ringlet/domain/records/monthlyLog";
import { createRecordMap } from "@ringlet/domain/records/recordMap";
import { type TrackerStepDraft, trackerSchema } from "@ringlet/domain/trackers/trackerSchema";
import { addAmounts } from "@ringlet/domain/trackers/trackerTotals";
import type { UserData } from "@ringlet/store/userData";
import sampleTrackers from "./sampleTrackers.json";
import type { ScenarioContext } from "./scenarioContext";

const DAYS_PER_BOOK = 60;
const STEPS_PER_BOOK = 12;

/** `fields` is parsed with `trackerSchema`. */
type TrackerDefinition = { fields: object; steps: TrackerStepDraft[] };

export function generateTrackers(context: ScenarioContext): Partial<UserData> {
  const { createId, getDateTime } = context;
  const records = [
    ...defineFinishedBooks(context),
    ...defineCurrentTrackers(context),
    defineSkill(context),
  ].map(({ fields, steps }) => ({
    tracker: trackerSchema.parse({ ...fields, id: createId() }),
    steps,
  }));
  const trackerSteps = records.flatMap(({ tracker, steps }) =>
    steps.map((step) => ({
      ...step,
      id: createId(),
      trackerId: tracker.id,
      at: getDateTime(step.date, "20:00"),
    })),
  );
  return {
    trackers: createRecordMap(records.map(({ tracker }) => tracker)),
    trackerSteps: createMonthlyLog(trackerSteps),
  };
}

function defineCurrentTrackers({ today }: ScenarioContext): TrackerDefinition[] {
  return sampleTrackers.current.map(({ daysSinceLastStep, intervalDays, deltas, ...fields }) => {
    const firstDate = addDays(today, -daysSinceLastStep - intervalDays * (deltas.length - 1));
    const steps = deltas.map((delta, index) => ({
      delta,
      date: addDays(firstDate, intervalDays * index),
    }));
    return { fields, steps };
  });
}

function defineFinishedBooks({ pastDates, startDate, pickInteger }: ScenarioContext) {
  const names = sampleTrackers.finishedBookNames;
  const length = Math.floor(pastDates.length / DAYS_PER_BOOK);
  return Array.from({ length }, (_, bookIndex): TrackerDefinition => {
    const steps = Array.from({ length: STEPS_PER_BOOK }, (_, stepIndex) => ({
      delta: pickInteger(10, 45),
      date: addDays(startDate, DAYS_PER_BOOK * bookIndex + 3 * stepIndex),
    }));
    const name = names[bookIndex % names.length];
    const target = addAmounts(...steps.map(({ delta }) => delta));
    return { fields: { type: "book", name, unit: "pages", target }, steps };
  });
}

/** A tracker without a target, whose steps span the whole scenario. */
function defineSkill({ pastDates, pickBoolean, pickElement }: ScenarioContext): TrackerDefinition {
  const steps = pastDates
    .slice(0, -1)
    .filter(() => pickBoolean(45))
    .map((date) => ({ date, delta: pickElement([0.25, 0.5, 0.75, 1]) }));
  return { fields: { type: "skill", name: "Guitar", unit: "hours" }, steps };
}
