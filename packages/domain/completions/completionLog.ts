import { getMonthKey, type LocalDate, type MonthKey } from "../dates/localDate";
import { listMonthsNewestFirst } from "../records/monthlyLog";
import { type RecordMap, setOrRemoveEntry } from "../records/recordMap";
import type { Completion } from "./completionSchema";

/** Completions by month, then item id, then date. It holds no empty object. */
export type CompletionLog = Record<MonthKey, RecordMap<Record<LocalDate, Completion>>>;

export function getCompletion(
  log: CompletionLog,
  itemId: string,
  date: LocalDate,
): Completion | null {
  return log[getMonthKey(date)]?.[itemId]?.[date] ?? null;
}

/** A missed day counts 0. */
export function getDoneCount(completion: Completion | null | undefined): number {
  return completion?.status === "done" ? completion.count : 0;
}

export function getCompletionCount(log: CompletionLog, itemId: string, date: LocalDate): number {
  return getDoneCount(getCompletion(log, itemId, date));
}

/** Returns a log that shares every other month with `log`. A null `completion` deletes the entry. */
export function setCompletion(
  log: CompletionLog,
  itemId: string,
  date: LocalDate,
  completion: Completion | null,
): CompletionLog {
  const month = getMonthKey(date);
  const itemEntries = setOrRemoveEntry(log[month]?.[itemId] ?? {}, date, completion);
  const monthEntries = setOrRemoveEntry(log[month] ?? {}, itemId, itemEntries);
  return setOrRemoveEntry(log, month, monthEntries);
}

export function removeItemCompletions(log: CompletionLog, itemId: string): CompletionLog {
  let result = log;
  for (const [month, monthEntries] of Object.entries(log)) {
    if (itemId in monthEntries) {
      result = setOrRemoveEntry(result, month, setOrRemoveEntry(monthEntries, itemId, null));
    }
  }
  return result;
}

/** Returns the dates in `month` on which the item has a count, in no particular order. */
export function listDoneDates(log: CompletionLog, itemId: string, month: MonthKey): LocalDate[] {
  const entries = log[month]?.[itemId];
  if (!entries) return [];
  return Object.keys(entries).filter((date) => getDoneCount(entries[date]) > 0);
}

export function countDoneDates(log: CompletionLog, itemId: string): number {
  return Object.keys(log).reduce((sum, month) => sum + listDoneDates(log, itemId, month).length, 0);
}

export function findLatestDoneDate(log: CompletionLog, itemId: string): LocalDate | null {
  for (const month of listMonthsNewestFirst(log)) {
    if (!log[month]?.[itemId]) continue;
    const latestDate = listDoneDates(log, itemId, month).sort().at(-1);
    if (latestDate) return latestDate;
  }
  return null;
}
