import { type CompletionLog, findLatestDoneDate } from "../completions/completionLog";
import { addDays, addMonths, type LocalDate } from "../dates/localDate";
import type { Chore } from "../recurringItems/choreSchema";
import type { IntervalItem } from "./itemSchema";

export type Interval = Pick<Chore, "everyN" | "unit">;

export function getInterval(item: IntervalItem): Interval {
  if (item.kind === "chore") return { everyN: item.everyN, unit: item.unit };
  return { everyN: item.everyDays, unit: "day" };
}

export function addInterval(date: LocalDate, { everyN, unit }: Interval): LocalDate {
  if (unit === "month") return addMonths(date, everyN);
  return addDays(date, unit === "week" ? 7 * everyN : everyN);
}

/** Returns the later of the newest done Completion and `initialDoneDate`; null if neither exists. */
export function getLastDoneDate(item: IntervalItem, completions: CompletionLog): LocalDate | null {
  const dates = [findLatestDoneDate(completions, item.id), item.initialDoneDate];
  const knownDates = dates.filter((date) => date !== null);
  return knownDates.sort().at(-1) ?? null;
}
