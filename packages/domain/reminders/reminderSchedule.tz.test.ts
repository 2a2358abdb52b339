import { buildHabit } from "@ringlet/test/builders";
import {
  buildCompletedHabits,
  buildScheduleSources,
  listOccurrences,
} from "@ringlet/test/reminderBuilders";
import { expect, test } from "vitest";
import { addDays, listDates, toTimestamp } from "../dates/localDate";
import { getReminderSchedule } from "./reminderSchedule";

const REMINDER_TIMES = ["07:00", "09:30", "13:00", "18:15", "23:30"];

// Each test time zone with daylight saving time changes its clocks within four weeks of two of these.
test.each(["2027-03-11", "2027-09-23", "2027-10-28"])(
  "five daily reminders completed early on %s skip it and cover each day of the next four weeks",
  (today) => {
    const sources = buildScheduleSources(buildCompletedHabits(REMINDER_TIMES, today));
    const range = { startDate: addDays(today, 1), endDate: addDays(today, 28) };

    const schedule = getReminderSchedule(sources, toTimestamp(today, "06:00"));

    expect(listOccurrences(schedule, range.endDate)).toEqual(
      listDates(range).flatMap((date) => REMINDER_TIMES.map((time) => `${date} ${time}`)),
    );
  },
);

test.each(["00:30", "02:30"])(
  "a repeating trigger keeps %s when a clock change skips its first occurrence",
  (reminderTime) => {
    const sources = buildScheduleSources({ items: [buildHabit({ reminderTime })] });

    expect(getReminderSchedule(sources, toTimestamp("2027-03-13", "12:00"))).toMatchObject([
      { repeat: "daily", time: { date: "2027-03-14", localTime: reminderTime } },
    ]);
  },
);
