import type { CompletionLog } from "@ringlet/domain/completions/completionLog";
import { listAllRecords } from "@ringlet/domain/records/monthlyLog";
import { SCHEMA_VERSION } from "../persistence/storageLayout";
import { concatBytes, encodeUtf8 } from "./byteEncoding";
import { EXPORT_FORMAT, type PortableData, portableSettingsSchema } from "./fileFormat";
import type { FileRecords } from "./fileRecordSchemas";
import { listChunkRanges, mapWithProgress, type ReportProgress, scaleProgress } from "./progress";

const CHUNK_RECORD_COUNT = 1000;

/** Returns the plain export file, which has one record on each line. */
export async function serializeUserData(
  data: PortableData,
  exportedAt: string,
  reportProgress: ReportProgress,
): Promise<Uint8Array> {
  const fileRecords = await listFileRecords(data, scaleProgress(reportProgress, 0, 0.3));
  const collections = Object.entries<object[]>(fileRecords);
  const totalCount = collections.reduce((count, [, records]) => count + records.length, 0);
  const reportEncodingProgress = scaleProgress(reportProgress, 0.3, 1);
  const header = `"format":"${EXPORT_FORMAT}","schemaVersion":${SCHEMA_VERSION},"exportedAt":"${exportedAt}"`;

  const chunks = [encodeUtf8(`{${header},"data":{\n`)];
  let encodedCount = 0;
  for (const [name, records] of collections) {
    chunks.push(encodeUtf8(`"${name}":[`));
    for (const { start, end } of listChunkRanges(records.length, CHUNK_RECORD_COUNT)) {
      const lines = records.slice(start, end).map((record) => `\n${JSON.stringify(record)}`);
      chunks.push(encodeUtf8(`${start === 0 ? "" : ","}${lines.join(",")}`));
      encodedCount += lines.length;
      await reportEncodingProgress(encodedCount / totalCount);
    }
    chunks.push(encodeUtf8("],\n"));
  }
  const settings = portableSettingsSchema.parse(data.settings);
  chunks.push(encodeUtf8(`"settings":${JSON.stringify(settings)}}}\n`));
  return concatBytes(chunks);
}

async function listFileRecords(
  data: PortableData,
  reportProgress: ReportProgress,
): Promise<FileRecords> {
  const items = Object.values(data.items);
  const months = Object.values(data.completions);
  const completionsByMonth = await mapWithProgress(months, listCompletions, reportProgress);

  return {
    habits: items.filter((item) => item.kind === "habit"),
    goals: items.filter((item) => item.kind === "goal"),
    milestones: Object.values(data.milestones),
    rooms: Object.values(data.rooms),
    roomTasks: items.filter((item) => item.kind === "roomTask"),
    chores: items.filter((item) => item.kind === "chore"),
    people: items.filter((item) => item.kind === "person"),
    completions: completionsByMonth.flat(),
    focusSessions: listAllRecords(data.focusSessions),
    wins: listAllRecords(data.wins),
    trackers: Object.values(data.trackers),
    trackerSteps: listAllRecords(data.trackerSteps),
    checkIns: listAllRecords(data.checkIns),
    fasts: listAllRecords(data.fasts),
  };
}

function listCompletions(monthEntries: CompletionLog[string]): FileRecords["completions"] {
  return Object.entries(monthEntries).flatMap(([itemId, itemEntries]) =>
    Object.entries(itemEntries).map(([date, completion]) => ({ itemId, date, ...completion })),
  );
}
