/** Compares by code unit, which sorts ISO dates chronologically and avoids a slow collator call. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function sortByOrder<T extends { order: number }>(records: readonly T[]): T[] {
  return [...records].sort((left, right) => left.order - right.order);
}

/** Returns the `order` value that sorts after every record in `records`. */
export function getNextOrder(records: readonly { order: number }[]): number {
  return records.reduce((nextOrder, record) => Math.max(nextOrder, record.order + 1), 0);
}
