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
