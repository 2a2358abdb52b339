import { toDateTime, toLocalDate } from "@ringlet/domain/dates/localDate";
import { type Fast, fastSchema } from "@ringlet/domain/fasting/fastSchema";
import { createMonthlyLog } from "@ringlet/domain/records/monthlyLog";

/** `start` and `end` are local dates and times, such as `2027-10-12T20:00`. */
export function buildFast(start: string, end: string | null): Fast {
  const startTimestamp = Date.parse(start);
  return fastSchema.parse({
    id: `fast-${startTimestamp}`,
    date: toLocalDate(startTimestamp),
    startAt: toDateTime(startTimestamp),
    endAt: end === null ? null : toDateTime(Date.parse(end)),
  });
}

export function buildFastData(...fasts: Fast[]) {
  return { fasts: createMonthlyLog(fasts), settings: { ageConfirmed18: true } };
}
