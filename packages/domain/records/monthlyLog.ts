import { type DateRange, getMonthKey, type LocalDate, type MonthKey } from "../dates/localDate";
import { type RecordMap, setOrRemoveEntry } from "./recordMap";

export type DatedRecord = { id: string; date: LocalDate };

/** Records by the month of their `date`, then by id. It holds no empty month. */
export type MonthlyLog<T> = Record<MonthKey, RecordMap<T>>;

export function createMonthlyLog<T extends DatedRecord>(records: readonly T[]): MonthlyLog<T> {
  const log: MonthlyLog<T> = {};
  for (const record of records) {
    const month = getMonthKey(record.date);
    log[month] ??= {};
    log[month][record.id] = record;
  }
  return log;
}

const sortedMonthsCache = new WeakMap<object, readonly MonthKey[]>();

/** Cached per `log`, which is immutable. */
export function listMonthsNewestFirst(log: MonthlyLog<unknown>): readonly MonthKey[] {
  const months = sortedMonthsCache.get(log) ?? Object.keys(log).sort().reverse();
  sortedMonthsCache.set(log, months);
  return months;
}

/** Reads the whole history. Prefer `listRecordsInRange` on a path that runs after each change. */
export function listAllRecords<T>(log: MonthlyLog<T>): T[] {
  return Object.values(log).flatMap((records) => Object.values(records));
}

/** Reads only the months that overlap the range. The result has no particular order. */
export function listRecordsInRange<T extends DatedRecord>(
  log: MonthlyLog<T>,
  { startDate, endDate }: DateRange,
): T[] {
  const startMonth = getMonthKey(startDate);
  const endMonth = getMonthKey(endDate);
  return listMonthsNewestFirst(log)
    .filter((month) => month >= startMonth && month <= endMonth)
    .flatMap((month) => Object.values(log[month] ?? {}))
    .filter(({ date }) => date >= startDate && date <= endDate);
}

export function findRecord<T>(log: MonthlyLog<T>, id: string): T | null {
  return Object.values(log).find((records) => id in records)?.[id] ?? null;
}

/** Inserts or replaces `record`. It keeps its position unless the month of its date has changed. */
export function upsertRecord<T extends DatedRecord>(log: MonthlyLog<T>, record: T): MonthlyLog<T> {
  const month = getMonthKey(record.date);
  const remainingLog = log[month]?.[record.id] ? log : removeRecord(log, record.id);
  return { ...remainingLog, [month]: { ...remainingLog[month], [record.id]: record } };
}

export function removeRecord<T extends DatedRecord>(log: MonthlyLog<T>, id: string): MonthlyLog<T> {
  const record = findRecord(log, id);
  if (record === null) return log;
  const month = getMonthKey(record.date);
  return setOrRemoveEntry(log, month, setOrRemoveEntry(log[month] ?? {}, id, null));
}
