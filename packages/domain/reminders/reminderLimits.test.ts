import { habitScheduleArbitrary, timestampArbitrary } from "@ringlet/test/arbitraries";
import { buildChore, buildCompletions, buildHabit, buildPerson } from "@ringlet/test/builders";
import { buildRunningSession } from "@ringlet/test/focusBuilders";
import {
  buildCompletedHabits,
  buildScheduleSources,
  listOccurrences,
} from "@ringlet/test/reminderBuilders";
import fc from "fast-check";
import { expect, test } from "vitest";
import { toDateTime, toLocalDate, toLocalTime, toTimestamp } from "../dates/localDate";
import { getReminderSchedule } from "./reminderSchedule";
import { getTriggerDestination, getTriggerId } from "./reminderTrigger";

const USER_TEXT = "private";
const timeArbitrary = timestampArbitrary.map(toLocalTime);
const optionalTimeArbitrary = fc.option(timeArbitrary);

const stateArbitrary = fc
  .record({
    now: timestampArbitrary,
    habitOptions: fc.array(
      fc.record({ schedule: habitScheduleArbitrary, time: timeArbitrary, isDone: fc.boolean() }),
      { maxLength: 80, size: "max" },
    ),
    settings: fc.record({
      checkInTime: optionalTimeArbitrary,
      recurringItemsTime: optionalTimeArbitrary,
      weeklyWinsTime: optionalTimeArbitrary,
      isFocusEndOn: fc.boolean(),
    }),
  })
  .map(({ now, habitOptions, settings }) => {
    const date = toLocalDate(now);
    const habits = habitOptions.map(({ schedule, time }, index) =>
      buildHabit({ ...schedule, id: `${USER_TEXT}-${index}`, name: USER_TEXT, reminderTime: time }),
    );
    const counts = habits
      .filter((_, index) => habitOptions[index]?.isDone)
      .map(({ id, perDay }) => [id, { [date]: perDay }]);
    const sources = buildScheduleSources({
      settings,
      items: [
        ...habits,
        buildChore({ title: USER_TEXT, reminder: true }),
        buildPerson({ nickname: USER_TEXT }),
      ],
      completions: buildCompletions(Object.fromEntries(counts)),
      activeSession: buildRunningSession(toDateTime(now), { id: USER_TEXT }),
    });
    const schedule = getReminderSchedule(sources, now);
    return { now, schedule, triggerIds: schedule.map((trigger) => getTriggerId(trigger, now)) };
  });

test("no state schedules more than 64 triggers", () => {
  fc.assert(
    fc.property(stateArbitrary, ({ schedule }) => {
      expect(schedule.length).toBeLessThanOrEqual(64);
    }),
  );
});

test("no state passes user text to the scheduler", () => {
  fc.assert(
    fc.property(stateArbitrary, ({ schedule, triggerIds }) => {
      expect(JSON.stringify([schedule, triggerIds])).not.toContain(USER_TEXT);
    }),
  );
});

test("every trigger is in the future", () => {
  fc.assert(
    fc.property(stateArbitrary, ({ now, schedule }) => {
      expect(schedule.filter(({ time }) => time.timestamp <= now)).toEqual([]);
    }),
  );
});

test("the id of a trigger resolves to its destination", () => {
  fc.assert(
    fc.property(stateArbitrary, ({ schedule, triggerIds }) => {
      expect(triggerIds.map(getTriggerDestination)).toEqual(
        schedule.map(({ destination }) => destination),
      );
    }),
  );
});

test.each([
  { timeCount: 5, lastDate: "2027-11-25" },
  { timeCount: 6, lastDate: "2027-11-11" },
  { timeCount: 7, lastDate: "2027-11-04" },
  { timeCount: 8, lastDate: "2027-10-28" },
  { timeCount: 9, lastDate: "2027-10-21" },
])(
  "with $timeCount daily times skipped on a Thursday, all are dated up to $lastDate",
  ({ timeCount, lastDate }) => {
    const times = Array.from({ length: timeCount }, (_, index) => `${20 - index}:00`);
    const sources = buildScheduleSources(buildCompletedHabits(times, "2027-10-14"));

    const schedule = getReminderSchedule(sources, toTimestamp("2027-10-14", "06:00"));

    const datedTriggers = schedule.filter(({ repeat }) => repeat === "none");
    const occurrences = listOccurrences(datedTriggers, "2028-01-01");
    expect(occurrences.findLast((text) => text.endsWith("20:00"))).toBe(`${lastDate} 20:00`);
  },
);
