import type { CompletionLog } from "@ringlet/domain/completions/completionLog";
import { type LocalDate, toLocalDate } from "@ringlet/domain/dates/localDate";
import { addPeriods, getPeriodRange } from "@ringlet/domain/dates/period";
import { getPeriodProgress } from "@ringlet/domain/habits/habitProgress";
import { isSameSchedule } from "@ringlet/domain/habits/habitSchedule";
import {
  type Habit,
  type HabitSchedule,
  habitScheduleSchema,
  type IdeaLevel,
} from "@ringlet/domain/habits/habitSchema";
import { findHabitIdea } from "./catalog";
import { getHabitLevel, getWeeklyCount } from "./habitLevels";

const HARDER_PERIOD_COUNT = 3;
const EASIER_PERIOD_COUNT = 2;

type Direction = "harder" | "easier";

const ADJACENT_LEVELS: Record<IdeaLevel, Partial<Record<Direction, IdeaLevel>>> = {
  easy: { harder: "regular" },
  regular: { easier: "easy", harder: "stretch" },
  stretch: { easier: "regular" },
};

/** `name` and `schedule` are the values that the habit has once the offer is accepted. */
export type LevelOffer = {
  direction: Direction;
  level: IdeaLevel;
  name: string;
  schedule: HabitSchedule;
};

/** Returns null when no adjacent level applies, or when accepting it would change nothing. */
export function getLevelOffer(
  habit: Habit,
  completions: CompletionLog,
  date: LocalDate,
): LevelOffer | null {
  const idea = findHabitIdea(habit.sourceIdeaId);
  if (!idea || !habit.ideaLevel || habit.archived) return null;
  const direction = getOfferDirection(habit, completions, date);
  const level = direction && ADJACENT_LEVELS[habit.ideaLevel][direction];
  if (!level) return null;

  const currentLevel = getHabitLevel(idea, habit.ideaLevel);
  const offeredLevel = getHabitLevel(idea, level);
  const name = habit.name === currentLevel.name ? offeredLevel.name : habit.name;
  const shouldKeepSchedule =
    !isSameSchedule(habit, currentLevel) && isFrequencyReversed(habit, offeredLevel, direction);
  const schedule = habitScheduleSchema.parse(shouldKeepSchedule ? habit : offeredLevel);

  if (name === habit.name && isSameSchedule(habit, schedule)) return null;
  return { direction, level, name, schedule };
}

/** Whether `offered` is less frequent than `current` for "harder", or more frequent for "easier". */
function isFrequencyReversed(current: HabitSchedule, offered: HabitSchedule, direction: Direction) {
  const difference = getWeeklyCount(offered) - getWeeklyCount(current);
  return direction === "harder" ? difference < 0 : difference > 0;
}

function getOfferDirection(
  habit: Habit,
  completions: CompletionLog,
  date: LocalDate,
): Direction | null {
  const totals = listRecentPeriodStartDates(habit, date).map((startDate) =>
    getPeriodProgress(habit, completions, startDate),
  );
  const metTotals = totals.filter((total) => total >= habit.target);
  if (metTotals.length === HARDER_PERIOD_COUNT) return "harder";
  const lowTotals = totals
    .slice(0, EASIER_PERIOD_COUNT)
    .filter((total) => total < habit.target / 2);
  return lowTotals.length === EASIER_PERIOD_COUNT ? "easier" : null;
}

/**
 * Returns the start dates of the latest finished periods, newest first. It omits a period that
 * started before the habit was created, restored or rescheduled, or before an offer was dismissed.
 */
function listRecentPeriodStartDates(habit: Habit, date: LocalDate): LocalDate[] {
  const { period, createdAt, scheduleStartDate, offerDismissedDate } = habit;
  const resetDates = [toLocalDate(createdAt), scheduleStartDate, offerDismissedDate];
  const currentStartDate = getPeriodRange(period, date).startDate;

  return Array.from({ length: HARDER_PERIOD_COUNT }, (_, index) =>
    addPeriods(period, currentStartDate, -(index + 1)),
  ).filter((startDate) => resetDates.every((resetDate) => !resetDate || resetDate <= startDate));
}
