import {
  addDays,
  getDayDifference,
  getWeekdayIndex,
  type LocalDate,
  type LocalTime,
  listDates,
  toLocalDate,
  toTimestamp,
} from "../dates/localDate";
import { hasWeekday } from "../dates/weekdays";
import type { Destination } from "../links/appLinks";
import type { ReminderRule } from "./reminderRules";

/** One weekday at one time of day, shared by every rule with that weekday and time. */
export type ReminderSlot = {
  destination: Destination;
  /** The date of the next occurrence, whether or not it is due. */
  nextDate: LocalDate;
  /** The number of occurrences, from `nextDate` on, that precede the first due one. */
  skippedCount: number;
};

/** Returns the slots of each time of day, ordered by `nextDate`. */
export function groupSlotsByTime(rules: ReminderRule[], now: number) {
  const today = toLocalDate(now);
  const dates = listDates({ startDate: today, endDate: addDays(today, 7) });
  const slotsByTime = new Map<LocalTime, ReminderSlot[]>();

  for (const time of new Set(rules.map((rule) => rule.time))) {
    const rulesAtTime = rules.filter((rule) => rule.time === time);
    const nextDates = toTimestamp(today, time) > now ? dates.slice(0, 7) : dates.slice(1);
    const slots = nextDates.flatMap((nextDate) => findSlot(rulesAtTime, nextDate) ?? []);
    slotsByTime.set(time, slots);
  }
  return slotsByTime;
}

/** The slot follows the rule that is due first. Undefined when no rule has this weekday. */
function findSlot(rules: ReminderRule[], nextDate: LocalDate): ReminderSlot | undefined {
  const weekdayIndex = getWeekdayIndex(nextDate);
  return rules
    .filter((rule) => hasWeekday(rule.weekdays, weekdayIndex))
    .map((rule) => ({
      destination: rule.destination,
      nextDate,
      skippedCount: countSkippedOccurrences(rule, nextDate),
    }))
    .sort((left, right) => left.skippedCount - right.skippedCount)
    .at(0);
}

function countSkippedOccurrences(rule: ReminderRule, nextDate: LocalDate): number {
  if (nextDate < rule.startDate) return Math.ceil(getDayDifference(nextDate, rule.startDate) / 7);
  return rule.isDoneOn(nextDate) ? 1 : 0;
}
