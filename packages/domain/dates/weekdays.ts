// A weekday mask has Monday at bit 0 and Sunday at bit 6.
export const EVERY_DAY_MASK = 0b111_1111;
export const MONDAY_TO_FRIDAY_MASK = 0b001_1111;
export const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6] as const;

export function hasWeekday(mask: number, weekdayIndex: number): boolean {
  return (mask & (1 << weekdayIndex)) !== 0;
}

export function toggleWeekday(mask: number, weekdayIndex: number): number {
  return mask ^ (1 << weekdayIndex);
}

export function listWeekdayIndexes(mask: number) {
  return WEEKDAY_INDEXES.filter((weekdayIndex) => hasWeekday(mask, weekdayIndex));
}
