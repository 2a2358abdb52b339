import { getWeekdayIndex, type LocalDate, type LocalTime } from "../dates/localDate";
import { type Destination, parseDestination } from "../links/appLinks";

export type ReminderRepeat = "none" | "daily" | "weekly";

/**
 * The first occurrence of a trigger. A dated trigger fires at `timestamp`. A repeating one follows
 * `date` and `localTime`, which `timestamp` does not preserve for a time that a clock change skips.
 */
export type ReminderTime = { timestamp: number; date: LocalDate; localTime: LocalTime };

export type ReminderTrigger = {
  destination: Destination;
  time: ReminderTime;
  repeat: ReminderRepeat;
};

/**
 * The id encodes the whole trigger, so schedules are compared by id. A repeating trigger's id has
 * the UTC offset at `now`, because Android does not move a pending alarm to a new time zone.
 */
export function getTriggerId({ destination, time, repeat }: ReminderTrigger, now: number): string {
  const offsetMinutes = new Date(now).getTimezoneOffset();
  const timeSegments = {
    none: [time.timestamp],
    daily: [time.localTime, offsetMinutes],
    weekly: [getWeekdayIndex(time.date), time.localTime, offsetMinutes],
  };
  return [destination, repeat, ...timeSegments[repeat]].join("_");
}

export function getTriggerDestination(triggerId: string): Destination {
  return parseDestination(triggerId.split("_")[0]);
}
