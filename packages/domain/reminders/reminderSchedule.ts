import {
  addDays,
  type LocalDate,
  type LocalTime,
  toLocalDate,
  toLocalTime,
  toTimestamp,
} from "../dates/localDate";
import type { FocusSession } from "../focus/focusSessionSchema";
import { getPlannedEndTimestamp } from "../focus/focusTiming";
import { compareStrings } from "../records/ordering";
import { listReminderRules, type ReminderSources } from "./reminderRules";
import { groupSlotsByTime, type ReminderSlot } from "./reminderSlots";
import type { ReminderTime, ReminderTrigger } from "./reminderTrigger";

/** The number of pending notifications that iOS keeps. A repeating trigger counts once. */
const MAX_TRIGGER_COUNT = 64;

/** The number of dated triggers that replace a weekly one. */
const DATED_WEEK_COUNT = 6;

export type ScheduleSources = ReminderSources & { activeSession: FocusSession | null };

/** A trigger before its local date and time are resolved to a timestamp. */
type LocalTrigger = Omit<ReminderTrigger, "time"> & { date: LocalDate; localTime: LocalTime };

/** Returns the triggers that the system should hold at `now`. See docs/adr/reminder-schedule.md. */
export function getReminderSchedule(sources: ScheduleSources, now: number): ReminderTrigger[] {
  const focusTrigger = findFocusTrigger(sources, now);
  const slotsByTime = groupSlotsByTime(listReminderRules(sources, toLocalDate(now)), now);
  const triggers = [...slotsByTime]
    .flatMap(([localTime, slots]) =>
      listSlotTriggers(localTime, skipFocusMinute(localTime, slots, focusTrigger?.time)),
    )
    .sort(compareLocalTriggers)
    .slice(0, MAX_TRIGGER_COUNT - (focusTrigger ? 1 : 0))
    .map(({ date, localTime, ...trigger }) => ({
      ...trigger,
      time: { timestamp: toTimestamp(date, localTime), date, localTime },
    }));
  return focusTrigger ? [focusTrigger, ...triggers] : triggers;
}

function findFocusTrigger(
  { settings, activeSession }: ScheduleSources,
  now: number,
): ReminderTrigger | undefined {
  if (!settings.isFocusEndOn || activeSession?.state !== "running") return undefined;
  const timestamp = getPlannedEndTimestamp(activeSession);
  if (timestamp <= now) return undefined;
  const time = { timestamp, date: toLocalDate(timestamp), localTime: toLocalTime(timestamp) };
  return { destination: "focus", repeat: "none", time };
}

/** The focus trigger replaces an occurrence in the same minute. */
function skipFocusMinute(
  localTime: LocalTime,
  slots: ReminderSlot[],
  focusTime: ReminderTime | undefined,
): ReminderSlot[] {
  if (localTime !== focusTime?.localTime) return slots;
  return slots.map((slot) =>
    slot.nextDate === focusTime.date && slot.skippedCount === 0
      ? { ...slot, skippedCount: 1 }
      : slot,
  );
}

function listSlotTriggers(localTime: LocalTime, slots: ReminderSlot[]): LocalTrigger[] {
  const [firstSlot] = slots;
  const isDaily =
    slots.length === 7 &&
    slots.every((slot) => slot.skippedCount === 0 && slot.destination === firstSlot?.destination);
  if (firstSlot && isDaily) {
    const { destination, nextDate } = firstSlot;
    return [{ destination, repeat: "daily", date: nextDate, localTime }];
  }

  return slots.flatMap<LocalTrigger>(({ destination, nextDate, skippedCount }) => {
    if (skippedCount === 0) return { destination, repeat: "weekly", date: nextDate, localTime };
    // A repeating trigger cannot skip an occurrence.
    return Array.from({ length: DATED_WEEK_COUNT }, (_, weekIndex) => {
      const date = addDays(nextDate, 7 * (skippedCount + weekIndex));
      return { destination, repeat: "none", date, localTime };
    });
  });
}

function compareLocalTriggers(left: LocalTrigger, right: LocalTrigger): number {
  return compareStrings(left.date, right.date) || compareStrings(left.localTime, right.localTime);
}
