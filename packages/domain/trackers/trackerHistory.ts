import { getMonthKey, type LocalDate, type MonthKey } from "../dates/localDate";
import { compareStrings } from "../records/ordering";
import type { RecordMap } from "../records/recordMap";
import type { TrackerStep } from "./trackerSchema";
import { addAmounts, toHundredths } from "./trackerTotals";

/** One tracker's steps in one month, newest first, and their sum. */
export type StepMonth = { month: MonthKey; steps: TrackerStep[]; hundredths: number };

export type DailyTotal = { date: LocalDate; total: number };

const MAX_DAILY_TOTAL_COUNT = 60;

/** Groups the steps of one month by tracker id. */
export function groupStepsByTracker(monthSteps: RecordMap<TrackerStep>): RecordMap<StepMonth> {
  const groups: RecordMap<StepMonth> = {};
  for (const step of Object.values(monthSteps).sort(compareNewestFirst)) {
    const group = groups[step.trackerId] ?? {
      month: getMonthKey(step.date),
      steps: [],
      hundredths: 0,
    };
    group.steps.push(step);
    group.hundredths += toHundredths(step.delta);
    groups[step.trackerId] = group;
  }
  return groups;
}

function compareNewestFirst(left: TrackerStep, right: TrackerStep): number {
  return compareStrings(right.date, left.date) || Date.parse(right.at) - Date.parse(left.at);
}

/** Returns the total at the end of each of the latest dates that have steps, oldest first. */
export function listDailyTotals(history: readonly StepMonth[], currentTotal: number): DailyTotal[] {
  const dailyTotals: DailyTotal[] = [];
  let total = currentTotal;
  for (const { steps } of history) {
    for (const { date, delta } of steps) {
      if (dailyTotals[0]?.date !== date) dailyTotals.unshift({ date, total });
      if (dailyTotals.length === MAX_DAILY_TOTAL_COUNT) return dailyTotals;
      total = addAmounts(total, -delta);
    }
  }
  return dailyTotals;
}
