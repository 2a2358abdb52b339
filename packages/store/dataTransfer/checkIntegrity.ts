import { findOverlappingFast, getDurationIssue } from "@ringlet/domain/fasting/fastValidation";
import {
  fromHundredths,
  getTotalIssue,
  sumHundredthsByTracker,
} from "@ringlet/domain/trackers/trackerTotals";
import type { FileRecords } from "./fileRecordSchemas";
import { InvalidFieldError } from "./importError";

type CollectionName = Exclude<keyof FileRecords, "completions">;

/** Ids are unique within each group, because a group's records are stored together by id. */
const ID_GROUPS: CollectionName[][] = [
  ["habits", "goals", "roomTasks", "chores", "people"],
  ["milestones"],
  ["rooms"],
  ["focusSessions"],
  ["wins"],
  ["trackers"],
  ["trackerSteps"],
  ["checkIns"],
  ["fasts"],
];

/**
 * Throws an `InvalidFieldError` for the first violation of a rule that spans several records.
 * `createCompletionLog` checks the Completions.
 */
export function checkIntegrity(records: FileRecords): void {
  function listFields<Name extends CollectionName>(
    name: Name,
    key: keyof FileRecords[Name][number],
  ) {
    const collection: FileRecords[Name][number][] = records[name];
    return collection.map((record, index) => ({
      path: `data.${name}[${index}].${String(key)}`,
      value: record[key],
    }));
  }

  for (const names of ID_GROUPS) checkUnique(names.flatMap((name) => listFields(name, "id")));
  checkUnique(listFields("checkIns", "date"));
  checkReferences(listFields("milestones", "goalId"), records.goals);
  checkReferences(listFields("roomTasks", "roomId"), records.rooms);
  checkReferences(listFields("trackerSteps", "trackerId"), records.trackers);
  checkSingleActiveSession(listFields("focusSessions", "state"));
  checkTrackerTotals(records);
  checkFasts(records);
}

type Field = { path: string; value: unknown };

function checkUnique(fields: Field[]): void {
  const seenValues = new Set<unknown>();
  for (const { path, value } of fields) {
    if (seenValues.has(value)) throw new InvalidFieldError(path, "duplicate");
    seenValues.add(value);
  }
}

function checkReferences(fields: Field[], targets: { id: string }[]): void {
  const targetIds = new Set<unknown>(targets.map(({ id }) => id));
  const field = fields.find(({ value }) => !targetIds.has(value));
  if (field) throw new InvalidFieldError(field.path, "unknownReference");
}

function checkSingleActiveSession(stateFields: Field[]): void {
  const [, secondActiveField] = stateFields.filter(({ value }) => value !== "done");
  if (secondActiveField) throw new InvalidFieldError(secondActiveField.path, "overlapping");
}

function checkTrackerTotals({ trackers, trackerSteps }: FileRecords): void {
  const totals = sumHundredthsByTracker(trackerSteps);
  for (const [index, { id }] of trackers.entries()) {
    const issue = getTotalIssue(fromHundredths(totals[id] ?? 0));
    if (issue) throw new InvalidFieldError(`data.trackers[${index}]`, issue);
  }
}

function checkFasts({ fasts }: FileRecords): void {
  for (const [index, fast] of fasts.entries()) {
    const issue = getDurationIssue(fast);
    if (issue) throw new InvalidFieldError(`data.fasts[${index}].endAt`, issue);
  }
  const fast = findOverlappingFast(fasts);
  if (fast) throw new InvalidFieldError(`data.fasts[${fasts.indexOf(fast)}]`, "overlapping");
}
