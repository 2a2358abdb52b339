/** Records by id. */
export type RecordMap<T> = Record<string, T>;

export function createRecordMap<T extends { id: string }>(records: readonly T[]): RecordMap<T> {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

/** Returns a copy of `map` with `key` set to `value`, or removed when `value` is null or empty. */
export function setOrRemoveEntry<T extends object>(
  map: Record<string, T>,
  key: string,
  value: NoInfer<T> | null,
): Record<string, T> {
  const copy = { ...map };
  if (value === null || Object.keys(value).length === 0) {
    delete copy[key];
  } else {
    copy[key] = value;
  }
  return copy;
}
