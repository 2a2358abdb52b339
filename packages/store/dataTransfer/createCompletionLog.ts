import type { CompletionLog } from "@ringlet/domain/completions/completionLog";
import { getMonthKey } from "@ringlet/domain/dates/localDate";
import type { FileRecords } from "./fileRecordSchemas";
import { InvalidFieldError } from "./importError";
import { listChunkRanges, type ReportProgress } from "./progress";

const CHUNK_RECORD_COUNT = 2000;

/** Rejects when a Completion has no completable item, or repeats another's item and date. */
export async function createCompletionLog(
  { completions, habits, roomTasks, chores, people }: FileRecords,
  reportProgress: ReportProgress,
): Promise<CompletionLog> {
  const itemIds = new Set([...habits, ...roomTasks, ...chores, ...people].map(({ id }) => id));
  const log: CompletionLog = {};

  function addCompletion(record: FileRecords["completions"][number], index: number) {
    const { itemId, date, count, status, at } = record;
    if (!itemIds.has(itemId)) {
      throw new InvalidFieldError(`data.completions[${index}].itemId`, "unknownReference");
    }
    const month = getMonthKey(date);
    log[month] ??= {};
    log[month][itemId] ??= {};
    if (date in log[month][itemId]) {
      throw new InvalidFieldError(`data.completions[${index}].date`, "duplicate");
    }
    log[month][itemId][date] = { count, status, at };
  }

  for (const { start, end } of listChunkRanges(completions.length, CHUNK_RECORD_COUNT)) {
    for (const [offset, record] of completions.slice(start, end).entries()) {
      addCompletion(record, start + offset);
    }
    await reportProgress(end / completions.length);
  }
  return log;
}
