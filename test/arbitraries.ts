import { addDays, MINUTE_MS } from "@ringlet/domain/dates/localDate";
import { periodSchema } from "@ringlet/domain/dates/period";
import { EVERY_DAY_MASK } from "@ringlet/domain/dates/weekdays";
import { MAX_HABIT_TARGET, MAX_PER_DAY } from "@ringlet/domain/habits/habitSchema";
import fc from "fast-check";

const START_DATE = "2020-01-01";
const DAY_COUNT = 20 * 365;

export const localDateArbitrary = fc
  .nat(DAY_COUNT)
  .map((dayIndex) => addDays(START_DATE, dayIndex));

/** Timestamps on a full minute. */
export const timestampArbitrary = fc
  .nat(DAY_COUNT * 24 * 60)
  .map((minuteIndex) => Date.parse(START_DATE) + minuteIndex * MINUTE_MS);

export const habitScheduleArbitrary = fc.record({
  period: fc.constantFrom(...periodSchema.options),
  target: fc.integer({ min: 1, max: MAX_HABIT_TARGET }),
  perDay: fc.integer({ min: 1, max: MAX_PER_DAY }),
  weekdays: fc.integer({ min: 1, max: EVERY_DAY_MASK }),
});
