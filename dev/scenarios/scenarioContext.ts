import {
  addDays,
  type LocalDate,
  type LocalTime,
  listDates,
  toDateTime,
  toLocalDate,
  toTimestamp,
} from "@ringlet/domain/dates/localDate";
import { unsafeUniformIntDistribution, xoroshiro128plus } from "pure-rand";

export type ScenarioOptions = { now: number; dayCount: number; seed: number };

export type ScenarioContext = ReturnType<typeof createScenarioContext>;

/** The dates, ids and seeded random values that the generators of all sections share. */
export function createScenarioContext({ now, dayCount, seed }: ScenarioOptions) {
  const generator = xoroshiro128plus(seed);
  const today = toLocalDate(now);
  const startDate = addDays(today, -dayCount);
  let idCount = 0;

  /** Both bounds are inclusive. */
  const pickInteger = (min: number, max: number) =>
    unsafeUniformIntDistribution(min, max, generator);

  return {
    now,
    today,
    startDate,
    /** From `startDate` to yesterday. */
    pastDates: listDates({ startDate, endDate: addDays(today, -1) }),
    pickInteger,
    pickElement: <T>(elements: readonly T[]) => elements[pickInteger(0, elements.length - 1)] as T,
    pickBoolean: (truePercent: number) => pickInteger(1, 100) <= truePercent,
    /** Never later than `now`. */
    getDateTime: (date: LocalDate, time: LocalTime) =>
      toDateTime(Math.min(toTimestamp(date, time), now)),
    createId() {
      idCount += 1;
      return `00000000-0000-4000-8000-${String(idCount).padStart(12, "0")}`;
    },
  };
}
