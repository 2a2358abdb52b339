import { addDays, type DateRange, toLocalDate } from "../dates/localDate";
import { listMonthsNewestFirst, listRecordsInRange, type MonthlyLog } from "../records/monthlyLog";
import type { Fast } from "./fastSchema";
import {
  type FastInterval,
  getDurationIssue,
  isOverlapping,
  MAX_FAST_DAY_COUNT,
  MAX_FAST_DURATION_MS,
} from "./fastValidation";

export type FastLog = MonthlyLog<Fast>;

/** Without `id` it describes a new fast. */
export type FastDraft = FastInterval & { id?: string };

export type FastIssue = NonNullable<ReturnType<typeof getFastIssue>>;

/** A stored `date` can differ by this much from the date of `startAt` in the current time zone. */
const TIME_ZONE_MARGIN_DAYS = 2;
const MAX_DATE = "9999-01-01";

/** No fast starts after the open one, so it is in the newest month or, after travel, the one before. */
export function findOpenFast(log: FastLog): Fast | undefined {
  return listMonthsNewestFirst(log)
    .slice(0, 2)
    .flatMap((month) => Object.values(log[month] ?? {}))
    .find(({ endAt }) => endAt === null);
}

/** Whether the fast is open, and too old to end at `now`. */
export function isFastExpired({ startAt, endAt }: FastInterval, now: number): boolean {
  return endAt === null && now - Date.parse(startAt) > MAX_FAST_DURATION_MS;
}

/** Returns the open fast and the ended fasts that start near enough to overlap the range. */
export function listNearbyFasts(log: FastLog, { startDate, endDate }: DateRange): Fast[] {
  const openFast = findOpenFast(log);
  const endedFasts = listRecordsInRange(log, {
    startDate: addDays(startDate, -MAX_FAST_DAY_COUNT - TIME_ZONE_MARGIN_DAYS),
    endDate: addDays(endDate, TIME_ZONE_MARGIN_DAYS),
  }).filter(({ endAt }) => endAt !== null);
  return openFast ? [...endedFasts, openFast] : endedFasts;
}

/** Returns null when `draft` can be saved in `log`. */
export function getFastIssue(draft: FastDraft, log: FastLog, now: number) {
  if (Date.parse(draft.startAt) > now) return "startInFuture";
  const durationIssue = getDurationIssue(draft);
  if (durationIssue) return durationIssue;
  if (draft.endAt !== null && Date.parse(draft.endAt) > now) return "endInFuture";
  if (isFastExpired(draft, now)) return "expired";
  return getConflictIssue(draft, log);
}

/** Returns null when `draft` overlaps no other fast in `log`. */
export function getConflictIssue(draft: FastDraft, log: FastLog) {
  const conflictingFast = findConflictingFast(draft, log);
  if (!conflictingFast) return null;
  return draft.endAt === null && conflictingFast.endAt === null ? "alreadyOpen" : "overlap";
}

function findConflictingFast(draft: FastDraft, log: FastLog): Fast | undefined {
  const startDate = toLocalDate(draft.startAt);
  const endDate = draft.endAt === null ? MAX_DATE : toLocalDate(draft.endAt);
  return listNearbyFasts(log, { startDate, endDate }).find(
    (fast) => fast.id !== draft.id && isOverlapping(fast, draft),
  );
}
