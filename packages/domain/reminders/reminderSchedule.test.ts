import { buildChore, buildCompletions, buildHabit, buildPerson } from "@ringlet/test/builders";
import { buildRunningSession } from "@ringlet/test/focusBuilders";
import { TODAY } from "@ringlet/test/launchOptions";
import {
  buildReminderSettings,
  buildScheduleSources,
  listOccurrences,
} from "@ringlet/test/reminderBuilders";
import { describe, expect, test } from "vitest";
import { MINUTE_MS, toTimestamp } from "../dates/localDate";
import { MONDAY_TO_FRIDAY_MASK } from "../dates/weekdays";
import { createMonthlyLog } from "../records/monthlyLog";
import { getReminderSchedule, type ScheduleSources } from "./reminderSchedule";

const NOW = toTimestamp(TODAY, "10:00");
const habit = buildHabit({ reminderTime: "18:00" });

function getSchedule(sources: Partial<ScheduleSources>) {
  return getReminderSchedule(buildScheduleSources(sources), NOW);
}

function getFirstOccurrence(sources: Partial<ScheduleSources>) {
  return listOccurrences(getSchedule(sources), "2029-01-01")[0];
}

test("nothing is scheduled by default", () => {
  expect(getSchedule({ items: [buildHabit(), buildChore(), buildPerson()] })).toEqual([]);
});

describe("a habit", () => {
  test("that is due every day uses one daily trigger", () => {
    expect(getSchedule({ items: [habit] })).toMatchObject([
      { destination: "today", repeat: "daily", time: { date: TODAY, localTime: "18:00" } },
    ]);
  });

  test("has reminders on its weekdays only", () => {
    const schedule = getSchedule({ items: [{ ...habit, weekdays: MONDAY_TO_FRIDAY_MASK }] });

    expect(listOccurrences(schedule, "2027-10-18")).toEqual([
      "2027-10-14 18:00",
      "2027-10-15 18:00",
      "2027-10-18 18:00",
    ]);
  });

  test("that is partly done keeps today's reminder", () => {
    const items = [{ ...habit, perDay: 8, target: 56 }];
    const completions = buildCompletions({ [habit.id]: { [TODAY]: 3 } });

    expect(getFirstOccurrence({ items, completions })).toBe("2027-10-14 18:00");
  });

  test("that is done after its reminder time keeps its daily trigger", () => {
    const items = [{ ...habit, reminderTime: "09:00" }];
    const completions = buildCompletions({ [habit.id]: { [TODAY]: 1 } });

    expect(getSchedule({ items, completions })).toMatchObject([{ repeat: "daily" }]);
  });

  test("that is done on tomorrow's date, as after travelling west, skips only that date", () => {
    const completions = buildCompletions({ [habit.id]: { "2027-10-15": 1 } });

    expect(listOccurrences(getSchedule({ items: [habit], completions }), "2027-10-16")).toEqual([
      "2027-10-14 18:00",
      "2027-10-16 18:00",
    ]);
  });

  test.each([
    ["week", "2027-10-18 18:00"],
    ["month", "2027-11-01 18:00"],
    ["quarter", "2028-01-01 18:00"],
  ] as const)("that has met its target for the %s resumes on %s", (period, expected) => {
    const items = [{ ...habit, period, target: 1 }];
    const completions = buildCompletions({ [habit.id]: { "2027-10-12": 1 } });

    expect(getFirstOccurrence({ items, completions })).toBe(expected);
  });
});

describe("recurring items", () => {
  const settings = buildReminderSettings({ recurringItemsTime: "18:00" });
  const chore = buildChore({ reminder: true, initialDoneDate: "2027-10-10" });

  test("a chore has a reminder on each day from its due date", () => {
    expect(listOccurrences(getSchedule({ settings, items: [chore] }), "2027-10-18")).toEqual([
      "2027-10-17 18:00",
      "2027-10-18 18:00",
    ]);
  });

  test("a chore that is due in a year is scheduled now", () => {
    const items = [buildChore({ ...chore, everyN: 12, unit: "month" })];

    expect(getFirstOccurrence({ settings, items })).toBe("2028-10-10 18:00");
  });

  test("a chore whose own switch is off has no reminder", () => {
    expect(getSchedule({ settings, items: [{ ...chore, reminder: false }] })).toEqual([]);
  });

  test("an archived chore has no reminder", () => {
    expect(getSchedule({ settings, items: [{ ...chore, archived: true }] })).toEqual([]);
  });

  test("a person is due an interval after the latest completion", () => {
    const person = buildPerson();
    const completions = buildCompletions({ [person.id]: { [TODAY]: 1 } });

    expect(getFirstOccurrence({ settings, items: [person], completions })).toBe("2027-10-21 18:00");
  });
});

test("the check-in reminder skips a date that has a check-in", () => {
  const settings = buildReminderSettings({ checkInTime: "20:00" });
  const checkIns = createMonthlyLog([{ id: "a", date: TODAY, mood: 3 as const, note: null }]);

  expect(getFirstOccurrence({ settings, checkIns })).toBe("2027-10-15 20:00");
});

test("the wins reminder repeats on Sundays", () => {
  const settings = buildReminderSettings({ weeklyWinsTime: "18:00" });

  expect(getSchedule({ settings })).toMatchObject([
    { destination: "wins", repeat: "weekly", time: { date: "2027-10-17" } },
  ]);
});

describe("reminders at the same minute", () => {
  const settings = buildReminderSettings({ checkInTime: "18:00" });

  test("merge into one", () => {
    const items = [habit, { ...habit, id: "habit-2" }];

    expect(getSchedule({ settings, items })).toMatchObject([{ destination: "today" }]);
  });

  test("open the destination of the one that is still due", () => {
    const completions = buildCompletions({ [habit.id]: { [TODAY]: 1 } });

    expect(getSchedule({ settings, items: [habit], completions })[0]).toMatchObject({
      destination: "checkIn",
      time: { date: TODAY },
    });
  });
});

describe("a focus session", () => {
  const settings = buildReminderSettings({ isFocusEndOn: true });
  const activeSession = buildRunningSession(`${TODAY}T09:55`, { pausedMs: 30_000 });

  test("has a reminder at its planned end", () => {
    expect(getSchedule({ settings, activeSession })).toMatchObject([
      { destination: "focus", repeat: "none", time: { timestamp: NOW + 20.5 * MINUTE_MS } },
    ]);
  });

  test("has no reminder while the switch is off", () => {
    expect(getSchedule({ activeSession })).toEqual([]);
  });

  test("has no reminder after its planned end", () => {
    const overdueSession = { ...activeSession, plannedDurationMs: MINUTE_MS };

    expect(getSchedule({ settings, activeSession: overdueSession })).toEqual([]);
  });

  test("merges with a reminder in the minute of its end", () => {
    const items = [{ ...habit, reminderTime: "10:20" }];

    expect(listOccurrences(getSchedule({ settings, activeSession, items }), "2027-10-15")).toEqual([
      "2027-10-14 10:20",
      "2027-10-15 10:20",
    ]);
  });
});
