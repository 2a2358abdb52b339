import { toLocalDate } from "../dates/localDate";
import { type FastLog, isFastExpired, listNearbyFasts } from "./fastLog";
import type { Fast } from "./fastSchema";
import { type FastInterval, getDurationIssue, isOverlapping } from "./fastValidation";

/** Without `id` it describes a new fast. */
export type FastDraft = FastInterval & { id?: string };

export type FastIssue = NonNullable<ReturnType<typeof getFastIssue>>;

const MAX_DATE = "9999-01-01";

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
