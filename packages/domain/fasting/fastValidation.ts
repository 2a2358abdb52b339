import { DAY_MS } from "../dates/localDate";
import type { Fast } from "./fastSchema";

export const MAX_FAST_DAY_COUNT = 7;
export const MAX_FAST_DURATION_MS = MAX_FAST_DAY_COUNT * DAY_MS;

/** A null `endAt` is an open fast. */
export type FastInterval = Pick<Fast, "startAt" | "endAt">;

/** Returns null when the duration is valid or the fast is open. */
export function getDurationIssue({ startAt, endAt }: FastInterval) {
  if (endAt === null) return null;
  const durationMs = Date.parse(endAt) - Date.parse(startAt);
  if (durationMs <= 0) return "endNotAfterStart";
  return durationMs > MAX_FAST_DURATION_MS ? "tooLong" : null;
}

/** An open fast has no end, so it overlaps every later fast and every other open fast. */
export function isOverlapping(left: FastInterval, right: FastInterval): boolean {
  return isStartBeforeEnd(left, right) && isStartBeforeEnd(right, left);
}

function isStartBeforeEnd({ startAt }: FastInterval, { endAt }: FastInterval): boolean {
  return endAt === null || Date.parse(startAt) < Date.parse(endAt);
}

/** Returns the first of `fasts`, in order of start, that overlaps the one before it. */
export function findOverlappingFast<T extends FastInterval>(fasts: readonly T[]): T | undefined {
  const sortedFasts = [...fasts].sort(
    (left, right) => Date.parse(left.startAt) - Date.parse(right.startAt),
  );
  return sortedFasts.find((fast, index) => {
    const previousFast = sortedFasts[index - 1];
    return previousFast !== undefined && isOverlapping(previousFast, fast);
  });
}
