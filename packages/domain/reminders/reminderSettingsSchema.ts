import { z } from "zod";
import { localTimeSchema } from "../records/fieldSchemas";

/** Null means that the reminder is off. */
const reminderTimeSchema = localTimeSchema.nullable().default(null);

export const reminderSettingsSchema = z.object({
  checkInTime: reminderTimeSchema,
  recurringItemsTime: reminderTimeSchema,
  weeklyWinsTime: reminderTimeSchema,
  isFocusEndOn: z.boolean().default(false),
});
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

/** The time that each reminder has when it is switched on. */
export const DEFAULT_REMINDER_TIMES = {
  habitTime: "09:00",
  checkInTime: "20:00",
  recurringItemsTime: "09:00",
  weeklyWinsTime: "18:00",
};
