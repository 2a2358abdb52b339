import {
  EVERY_DAY_MASK,
  listWeekdayIndexes,
  MONDAY_TO_FRIDAY_MASK,
} from "@ringlet/domain/dates/weekdays";
import type { HabitSchedule } from "@ringlet/domain/habits/habitSchema";
import type { Interval } from "@ringlet/domain/items/intervalSchedule";
import type { Formatters } from "./formatters";
import { i18n } from "./i18n";

const t = i18n.getFixedT(null, "items");

const MAX_PERIOD_DAY_COUNTS = { week: 7, month: 31, quarter: 92 };

/** "Every day", "Every 2 weeks". A multiple of 7 days is described in weeks. */
export function describeInterval({ everyN, unit }: Interval): string {
  if (unit === "day" && everyN % 7 === 0) return t("interval.week", { count: everyN / 7 });
  return t(`interval.${unit}`, { count: everyN });
}

/** "3 times a week", "Every day, 8 times a day", "Once a month, on Sat or Sun". */
export function describeSchedule(schedule: HabitSchedule, formatters: Formatters): string {
  const { period, target, perDay, weekdays } = schedule;
  const dayCount = target / perDay;
  const isWholeDays = Number.isInteger(dayCount) && dayCount <= MAX_PERIOD_DAY_COUNTS[period];
  const weekdayNames = listWeekdayIndexes(weekdays).map((index) =>
    formatters.formatWeekday(index, "weekdayShort"),
  );
  const clauses: string[] = [];

  if (period === "week" && dayCount === weekdayNames.length) {
    clauses.push(describeRequiredWeekdays(weekdays, weekdayNames));
  } else {
    // "3 times a week, twice a day" would be ambiguous, so it is "3 days a week, twice a day".
    const isCountedInDays = isWholeDays && perDay > 1;
    clauses.push(
      isCountedInDays
        ? t(`schedule.days.${period}`, { count: dayCount })
        : t(`schedule.times.${period}`, getCountOptions(target)),
    );
    if (weekdays !== EVERY_DAY_MASK) clauses.push(describeAllowedWeekdays(weekdays, weekdayNames));
  }
  if (perDay > 1)
    clauses.push(
      t(isWholeDays ? "schedule.perDay" : "schedule.maxPerDay", getCountOptions(perDay)),
    );
  return clauses.join(", ");
}

/** English has no plural category for 2, so "twice" is an i18next context. */
function getCountOptions(count: number) {
  return { count, context: count === 2 ? "twice" : undefined } as const;
}

function describeRequiredWeekdays(weekdays: number, names: string[]): string {
  if (weekdays === EVERY_DAY_MASK) return t("schedule.everyDay");
  if (weekdays === MONDAY_TO_FRIDAY_MASK) return t("schedule.everyWeekday");
  return t("schedule.everyListedDay", { days: joinNames(names, "and") });
}

function describeAllowedWeekdays(weekdays: number, names: string[]): string {
  if (weekdays === MONDAY_TO_FRIDAY_MASK) return t("schedule.onWeekdays");
  return t("schedule.onListedDays", { days: joinNames(names, "or") });
}

// Hermes has no Intl.ListFormat.
function joinNames(names: string[], conjunction: "and" | "or"): string {
  if (names.length < 2) return names.join("");
  return t(`list.${conjunction}`, { first: names.slice(0, -1).join(", "), last: names.at(-1) });
}
