import type { CompletionLog } from "@ringlet/domain/completions/completionLog";
import { addDays, getMonthKey, type LocalDate } from "@ringlet/domain/dates/localDate";
import { isScheduledOn } from "@ringlet/domain/habits/habitProgress";
import { getMaxReachableTarget } from "@ringlet/domain/habits/habitSchedule";
import type { Habit } from "@ringlet/domain/habits/habitSchema";
import { addInterval, getInterval } from "@ringlet/domain/items/intervalSchedule";
import { getItemName, type IntervalItem } from "@ringlet/domain/items/itemSchema";
import type { UserData } from "@ringlet/store/userData";
import type { ScenarioContext } from "./scenarioContext";

/** Today's counts are fixed, so that the preview always shows empty, partial and full rings. */
const TODAY_COUNTS: Record<string, number> = {
  "Drink water": 3,
  "Read ten pages": 1,
  "Wipe the counters": 1,
};
const DUE_ITEM_NAMES = ["Change the towels", "Gran"];

/** A count of 0 is a day marked missed. */
type DayCount = [date: LocalDate, count: number];

export function generateCompletions(
  context: ScenarioContext,
  { items }: UserData,
): Partial<UserData> {
  const completions: CompletionLog = {};
  for (const item of Object.values(items)) {
    if (item.kind === "goal") continue;
    const dayCounts =
      item.kind === "habit"
        ? generateHabitCounts(context, item)
        : generateIntervalCounts(context, item);
    const todayCount = TODAY_COUNTS[getItemName(item)];
    if (todayCount) dayCounts.push([context.today, todayCount]);

    for (const [date, count] of dayCounts) {
      const month = getMonthKey(date);
      const entries = completions[month]?.[item.id] ?? {};
      entries[date] = { count, status: count > 0 ? "done" : "missed", at: `${date}T12:00:00.000Z` };
      completions[month] ??= {};
      completions[month][item.id] = entries;
    }
  }
  return { completions };
}

function generateHabitCounts(
  { pastDates, pickBoolean, pickInteger }: ScenarioContext,
  habit: Habit,
): DayCount[] {
  const donePercent = (90 * habit.target) / getMaxReachableTarget(habit);
  return pastDates
    .filter((date) => isScheduledOn(habit, date))
    .flatMap((date): DayCount[] => {
      if (pickBoolean(donePercent))
        return [[date, pickBoolean(70) ? habit.perDay : pickInteger(1, habit.perDay)]];
      return pickBoolean(15) ? [[date, 0]] : [];
    });
}

function generateIntervalCounts(
  { today, startDate, pickInteger }: ScenarioContext,
  item: IntervalItem,
): DayCount[] {
  const { everyN, unit } = getInterval(item);
  const subtractInterval = (date: LocalDate) => addInterval(date, { everyN: -everyN, unit });
  const recentDate = addDays(today, -pickInteger(1, unit === "day" ? Math.max(everyN - 1, 1) : 6));
  const dayCounts: DayCount[] = [];
  let date = DUE_ITEM_NAMES.includes(getItemName(item)) ? subtractInterval(today) : recentDate;
  while (date >= startDate) {
    dayCounts.push([date, 1]);
    date = addDays(subtractInterval(date), -pickInteger(0, 1));
  }
  return dayCounts;
}
