import {
  buildChore,
  buildCompletions,
  buildHabit,
  buildPerson,
  buildRoom,
  buildRoomTask,
} from "@ringlet/test/builders";
import { buildCheckIn } from "@ringlet/test/checkInBuilders";
import { TODAY } from "@ringlet/test/launchOptions";
import { buildWidgetSnapshot, WIDGET_DATA } from "@ringlet/test/widgetBuilders";
import { expect, test } from "vitest";
import { MONDAY_TO_FRIDAY_MASK } from "../dates/weekdays";
import { createMonthlyLog } from "../records/monthlyLog";

const checkIns = createMonthlyLog([buildCheckIn({ date: TODAY, mood: 2, note: "Private" })]);

test.each([
  ["an every-day habit", buildHabit()],
  ["a habit done 30 times a month", buildHabit({ period: "month", target: 30 })],
  ["a daily room task", buildRoomTask({ everyDays: 1 })],
  ["a daily chore", buildChore({ everyN: 1, unit: "day" })],
  ["a person contacted daily", buildPerson({ everyDays: 1 })],
])("includes %s", (_name, item) => {
  expect(buildWidgetSnapshot({ items: [item] }).days[0]?.items).toMatchObject([{ id: item.id }]);
});

test.each([
  ["a habit done 3 times a week", buildHabit({ target: 3 })],
  ["a weekday habit", buildHabit({ target: 5, weekdays: MONDAY_TO_FRIDAY_MASK })],
  ["an archived habit", buildHabit({ archived: true })],
  ["a disabled room task", buildRoomTask({ everyDays: 1, enabled: false })],
  ["a room task due every 2 days", buildRoomTask({ everyDays: 2 })],
  ["a weekly chore", buildChore({ everyN: 1, unit: "week" })],
])("excludes %s, even with a count today", (_name, item) => {
  const completions = buildCompletions({ [item.id]: { [TODAY]: 1 } });

  expect(buildWidgetSnapshot({ items: [item], completions }).days[0]?.items).toEqual([]);
});

test("covers the 7 dates after today with every item pending", () => {
  const { days } = buildWidgetSnapshot(WIDGET_DATA);

  expect(days.slice(1)).toMatchObject(
    [15, 16, 17, 18, 19, 20, 21].map((day) => ({
      date: `2027-10-${day}`,
      doneCount: 0,
      totalCount: 3,
    })),
  );
});

test("excludes a daily habit that is on track, as Today's total does", () => {
  // The counts date from before `perDay` was lowered to 1.
  const completions = buildCompletions({ "habit-1": { "2027-10-12": 2, "2027-10-13": 2 } });

  const { days } = buildWidgetSnapshot({ items: [buildHabit()], completions });

  expect(days[0]?.items).toEqual([]);
});

test("lists done items last", () => {
  const completions = buildCompletions({ "habit-1": { [TODAY]: 1 } });
  const { days } = buildWidgetSnapshot({ ...WIDGET_DATA, completions });

  expect(days[0]?.items.map(({ name }) => name)).toEqual(["Drink water", "Stretch", "Read"]);
});

test("a habit that reaches its target below perDay is done", () => {
  const items = [buildHabit({ target: 14, perDay: 2 })];
  const completions = buildCompletions({ "habit-1": { "2027-10-13": 13, [TODAY]: 1 } });

  expect(buildWidgetSnapshot({ items, completions }).days[0]?.items).toMatchObject([
    { count: 1, requiredCount: 1 },
  ]);
});

test("a room task names its room", () => {
  const data = { items: [buildRoomTask({ everyDays: 1 })], rooms: [buildRoom()] };

  expect(buildWidgetSnapshot(data).days[0]?.items).toMatchObject([{ roomName: "Kitchen" }]);
});

test("holds the mood of a check-in without its note", () => {
  expect(buildWidgetSnapshot({ checkIns }).days[0]).toEqual({
    date: TODAY,
    doneCount: 0,
    totalCount: 0,
    items: [],
    mood: 2,
  });
});

test("holds only counts while the lock is on", () => {
  const { days } = buildWidgetSnapshot({ ...WIDGET_DATA, checkIns }, { isLocked: true });

  expect(days[0]).toEqual({ date: TODAY, doneCount: 1, totalCount: 3, items: [], mood: null });
});
