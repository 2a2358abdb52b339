import type { Period } from "@ringlet/domain/dates/period";
import {
  type HabitDraft,
  type HabitSchedule,
  habitDraftSchema,
  type IdeaLevel,
} from "@ringlet/domain/habits/habitSchema";
import { getIdeaHue } from "./catalog";
import type { HabitIdea, HabitLevel } from "./ideaSchema";

const WEEKS_PER_YEAR = 365 / 7;
const WEEKS_PER_PERIOD: Record<Period, number> = {
  week: 1,
  month: WEEKS_PER_YEAR / 12,
  quarter: WEEKS_PER_YEAR / 4,
};

export function getHabitLevel(idea: HabitIdea, level: IdeaLevel): HabitLevel {
  return level === "regular" ? idea : idea[level];
}

export function getWeeklyCount({ period, target }: HabitSchedule): number {
  return target / WEEKS_PER_PERIOD[period];
}

export function getWeeklyMinutes({ period, target, minutes }: HabitLevel): number {
  return (target * minutes) / WEEKS_PER_PERIOD[period];
}

/** Every way of adding an idea defaults to the Easy level and the first cue. */
export function createHabitDraft(
  idea: HabitIdea,
  level: IdeaLevel = "easy",
  cue = idea.cues[0],
): HabitDraft {
  return habitDraftSchema.parse({
    ...getHabitLevel(idea, level),
    icon: idea.icon,
    hue: getIdeaHue(idea),
    cue,
    sourceIdeaId: idea.id,
    ideaLevel: level,
  });
}
