import {
  addDays,
  type LocalDate,
  MINUTE_MS,
  toDateTime,
  toTimestamp,
} from "@ringlet/domain/dates/localDate";
import { focusSessionSchema } from "@ringlet/domain/focus/focusSessionSchema";
import { createMonthlyLog } from "@ringlet/domain/records/monthlyLog";
import { createRecordMap } from "@ringlet/domain/records/recordMap";
import { trackerSchema } from "@ringlet/domain/trackers/trackerSchema";
import fc from "fast-check";
import {
  buildChore,
  buildCompletions,
  buildHabit,
  buildPerson,
  buildRoom,
  buildRoomTask,
} from "./builders";
import { buildCheckIn } from "./checkInBuilders";
import { buildGoal } from "./goalBuilders";

/** `text` fills every field that a user types. */
type ActiveDay = { date: LocalDate; text: string };

/** Distinct dates from December 2026 to January 2028, so that both ends of 2027 are crossed. */
export function createActiveDaysArbitrary(textArbitrary: fc.Arbitrary<string>) {
  const date = fc.nat(426).map((dayIndex) => addDays("2026-12-01", dayIndex));
  return fc.uniqueArray(fc.record({ date, text: textArbitrary }), { selector: (day) => day.date });
}

/** Returns one record of every kind per day. A habit counts 2, and focus lasts 25 minutes. */
export function buildActivityData(activeDays: ActiveDay[]) {
  const days = activeDays.map(({ date, text }) => ({
    id: date,
    date,
    text,
    startAt: toDateTime(toTimestamp(date, "23:00")),
    endAt: toDateTime(toTimestamp(date, "23:25")),
  }));
  const completionCounts = days.flatMap(({ id, date }) => [
    [`habit-${id}`, { [date]: 2 }],
    [`task-${id}`, { [date]: 1 }],
    [`chore-${id}`, { [date]: 1 }],
    [`person-${id}`, { [date]: 1 }],
  ]);
  const sessionFields = {
    kind: "focus",
    state: "done",
    pausedMs: 0,
    plannedDurationMs: 25 * MINUTE_MS,
  };

  return {
    items: days.flatMap(({ id, text, endAt }) => [
      buildHabit({ id: `habit-${id}`, name: text }),
      buildRoomTask({ id: `task-${id}`, roomId: id, title: text }),
      buildChore({ id: `chore-${id}`, title: text }),
      buildPerson({ id: `person-${id}`, nickname: text }),
      buildGoal({ id: `goal-${id}`, title: text, note: text, doneAt: endAt }),
    ]),
    rooms: days.map(({ id, text }) => buildRoom({ id, name: text })),
    completions: buildCompletions(Object.fromEntries(completionCounts)),
    milestones: createRecordMap(
      days.map(({ id, text, endAt }) => ({
        id,
        goalId: `goal-${id}`,
        title: text,
        order: 0,
        doneAt: endAt,
      })),
    ),
    focusSessions: createMonthlyLog(
      days.map((day) => focusSessionSchema.parse({ ...day, ...sessionFields })),
    ),
    wins: createMonthlyLog(days.map(({ id, date, text }) => ({ id, date, text }))),
    trackers: createRecordMap(
      days.map(({ id, text }) => trackerSchema.parse({ id, type: "book", name: text, unit: text })),
    ),
    trackerSteps: createMonthlyLog(
      days.map(({ id, date, endAt }) => ({ id, trackerId: id, date, delta: 12, at: endAt })),
    ),
    checkIns: createMonthlyLog(
      days.map(({ id, date, text }) => buildCheckIn({ id, date, note: text })),
    ),
    fasts: createMonthlyLog(
      days.map(({ id, date, startAt, endAt }) => ({ id, date, startAt, endAt })),
    ),
  };
}
