import { z } from "zod";
import { hueSchema, iconNameSchema } from "../appearance/appearanceSchema";
import { periodSchema } from "../dates/period";
import { EVERY_DAY_MASK } from "../dates/weekdays";
import { baseItemSchema } from "../items/baseItemSchema";
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  localDateSchema,
  localTimeSchema,
} from "../records/fieldSchemas";

export const MAX_HABIT_NAME_LENGTH = 60;
export const MAX_HABIT_TARGET = 200;
export const MAX_PER_DAY = 20;

export const habitScheduleSchema = z.object({
  period: periodSchema,
  /** The sum of counts per period: 8 a day on every day of a week is 56. */
  target: z.int().min(1).max(MAX_HABIT_TARGET),
  perDay: z.int().min(1).max(MAX_PER_DAY),
  weekdays: z.int().min(1).max(EVERY_DAY_MASK),
});
export type HabitSchedule = z.infer<typeof habitScheduleSchema>;

export const ideaLevelSchema = z.enum(["easy", "regular", "stretch"]);
export type IdeaLevel = z.infer<typeof ideaLevelSchema>;

/** The fields that the habit editor saves. */
export const habitDraftSchema = habitScheduleSchema.extend({
  name: createRequiredTextSchema(MAX_HABIT_NAME_LENGTH),
  icon: iconNameSchema.default("repeat"),
  hue: hueSchema.default("blue"),
  cue: createOptionalTextSchema(40).default(null),
  reminderTime: localTimeSchema.nullable().default(null),
  sourceIdeaId: baseItemSchema.shape.sourceIdeaId,
  ideaLevel: ideaLevelSchema.nullable().default(null),
});
export type HabitDraft = z.infer<typeof habitDraftSchema>;

export const habitSchema = baseItemSchema.extend({
  ...habitDraftSchema.shape,
  kind: z.literal("habit"),
  order: z.int(),
  /** The date on which the habit was last restored or rescheduled; null if it never was. */
  scheduleStartDate: localDateSchema.nullable().default(null),
  /** Earlier values of `perDay`, oldest first, each with the last date on which it applied. */
  perDayHistory: z
    .array(z.object({ endDate: localDateSchema, perDay: habitScheduleSchema.shape.perDay }))
    .default([]),
  /** The date on which an offer of another idea level was last dismissed. */
  offerDismissedDate: localDateSchema.nullable().default(null),
});
export type Habit = z.infer<typeof habitSchema>;
