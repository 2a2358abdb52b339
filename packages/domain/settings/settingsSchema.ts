import { z } from "zod";
import { lookSchema } from "../appearance/appearanceSchema";
import { reminderSettingsSchema } from "../reminders/reminderSettingsSchema";

export const FOCUS_MINUTES_RANGE = { min: 5, max: 90 };
export const BREAK_MINUTES_RANGE = { min: 1, max: 30 };
export const MAX_DISMISSED_TIP_COUNT = 100;

/** Every setting has a default, so data saved before a setting existed still loads. */
export const settingsSchema = z.object({
  look: lookSchema.default("playful"),
  tipsDismissed: z.array(z.string().max(64)).max(MAX_DISMISSED_TIP_COUNT).default([]),
  onboarded: z.boolean().default(false),
  ageConfirmed18: z.boolean().default(false),
  focusMinutes: z.int().min(FOCUS_MINUTES_RANGE.min).max(FOCUS_MINUTES_RANGE.max).default(25),
  breakMinutes: z.int().min(BREAK_MINUTES_RANGE.min).max(BREAK_MINUTES_RANGE.max).default(5),
  reminders: reminderSettingsSchema.prefault({}),
});
export type Settings = z.infer<typeof settingsSchema>;
