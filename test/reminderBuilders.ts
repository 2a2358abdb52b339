import {
  addDays,
  type LocalDate,
  type LocalTime,
  listDates,
  toLocalDate,
  toLocalTime,
} from "@ringlet/domain/dates/localDate";
import type { ScheduleSources } from "@ringlet/domain/reminders/reminderSchedule";
import {
  type ReminderSettings,
  reminderSettingsSchema,
} from "@ringlet/domain/reminders/reminderSettingsSchema";
import type { ReminderTrigger } from "@ringlet/domain/reminders/reminderTrigger";
import { buildCompletions, buildHabit } from "./builders";

export function buildReminderSettings(overrides: Partial<ReminderSettings> = {}): ReminderSettings {
  return reminderSettingsSchema.parse(overrides);
}

export function buildScheduleSources(overrides: Partial<ScheduleSources>): ScheduleSources {
  return {
    settings: buildReminderSettings(),
    items: [],
    completions: {},
    checkIns: {},
    wins: {},
    activeSession: null,
    ...overrides,
  };
}

/** Returns one daily habit per entry of `reminderTimes`, each done on `date`. */
export function buildCompletedHabits(reminderTimes: LocalTime[], date: LocalDate) {
  const items = reminderTimes.map((reminderTime, index) =>
    buildHabit({ id: `habit-${index}`, reminderTime }),
  );
  const counts = Object.fromEntries(items.map(({ id }) => [id, { [date]: 1 }]));
  return { items, completions: buildCompletions(counts) };
}

/** Returns each local `YYYY-MM-DD HH:mm` at which `triggers` fire up to `endDate`, in order. */
export function listOccurrences(
  triggers: Iterable<Pick<ReminderTrigger, "time" | "repeat">>,
  endDate: LocalDate,
): string[] {
  const occurrences = [...triggers].flatMap(({ time, repeat }) => {
    if (repeat === "none") return `${toLocalDate(time.timestamp)} ${toLocalTime(time.timestamp)}`;
    return listDates({ startDate: time.date, endDate })
      .filter((_, dayIndex) => repeat === "daily" || dayIndex % 7 === 0)
      .map((date) => `${date} ${time.localTime}`);
  });
  return occurrences.filter((occurrence) => occurrence < addDays(endDate, 1)).sort();
}
