import { getGoalDoneAt } from "@ringlet/domain/goals/doneAt";
import type { Goal } from "@ringlet/domain/goals/goalSchema";
import type { Milestone } from "@ringlet/domain/goals/milestoneSchema";
import { dateTimeSchema } from "@ringlet/domain/records/fieldSchemas";
import { createMonthlyLog } from "@ringlet/domain/records/monthlyLog";
import { createRecordMap } from "@ringlet/domain/records/recordMap";
import { z } from "zod";
import { SCHEMA_VERSION } from "../persistence/storageLayout";
import { checkIntegrity } from "./checkIntegrity";
import { createBalancingSteps } from "./createBalancingSteps";
import { createCompletionLog } from "./createCompletionLog";
import type { PortableData } from "./fileFormat";
import type { FileRecords } from "./fileRecordSchemas";
import { listOmittedPaths } from "./omittedFields";
import { checkVersion, type FileDocument } from "./parseDocument";
import { parseField } from "./parseField";
import { parseFileRecords } from "./parseFileRecords";
import { parseFileSettings } from "./parseFileSettings";
import { type ReportProgress, scaleProgress } from "./progress";

const envelopeSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  exportedAt: dateTimeSchema,
  data: z.looseObject({}),
});

export type ParsedExport = {
  exportedAt: string;
  data: PortableData;
  /** The fields that are left out because Ringlet cannot use them, such as `habits.color`. */
  omittedPaths: string[];
};

/** Validates a plain export file completely, and converts it to the shape that the store holds. */
export async function parseExport(
  document: FileDocument,
  createId: () => string,
  reportProgress: ReportProgress,
): Promise<ParsedExport> {
  checkVersion(document.schemaVersion, SCHEMA_VERSION);
  const { exportedAt, data } = parseField(envelopeSchema, document, []);
  const { settings, omittedPaths: omittedSettingPaths } = parseFileSettings(data.settings);
  const { records, omittedPaths: omittedRecordPaths } = await parseFileRecords(
    data,
    exportedAt,
    scaleProgress(reportProgress, 0, 0.9),
  );
  const trackerSteps = records.trackerSteps.concat(
    createBalancingSteps(records, exportedAt, createId),
  );
  checkIntegrity({ ...records, trackerSteps });
  const completions = await createCompletionLog(records, scaleProgress(reportProgress, 0.9, 1));

  const { habits, roomTasks, chores, people } = records;
  const goals = deriveGoalsDoneAt(records);
  const isGoalReopened = goals.some(({ doneAt }, index) => !doneAt && records.goals[index]?.doneAt);
  return {
    exportedAt,
    data: {
      checkIns: createMonthlyLog(records.checkIns),
      completions,
      fasts: createMonthlyLog(records.fasts),
      focusSessions: createMonthlyLog(records.focusSessions),
      items: createRecordMap([...habits, ...goals, ...roomTasks, ...chores, ...people]),
      milestones: createRecordMap(records.milestones),
      rooms: createRecordMap(records.rooms),
      settings,
      trackers: createRecordMap(records.trackers.map(({ current, ...tracker }) => tracker)),
      trackerSteps: createMonthlyLog(trackerSteps),
      wins: createMonthlyLog(records.wins),
    },
    omittedPaths: [
      ...listOmittedPaths("", data, { ...records, settings }),
      ...omittedRecordPaths,
      ...(isGoalReopened ? ["goals.doneAt"] : []),
      ...omittedSettingPaths,
    ],
  };
}

function deriveGoalsDoneAt({ goals, milestones }: FileRecords): Goal[] {
  const milestonesByGoalId = new Map<string, Milestone[]>(goals.map(({ id }) => [id, []]));
  for (const milestone of milestones) milestonesByGoalId.get(milestone.goalId)?.push(milestone);
  return goals.map((goal) => {
    return { ...goal, doneAt: getGoalDoneAt(goal, milestonesByGoalId.get(goal.id) ?? []) };
  });
}
