import { z } from "zod";
import { dateTimeSchema, localDateSchema } from "../records/fieldSchemas";

/** Device-bound stored state, which is neither exported nor imported. */
export const deviceStateSchema = z.object({
  lastExportAt: dateTimeSchema.nullable().default(null),
  lastBackupAt: dateTimeSchema.nullable().default(null),
  /** Whether a reminder was refused or switched off for lack of notification permission. */
  isReminderPermissionDenied: z.boolean().default(false),
  /** Distinguishes a lost export key from none: Android reads both as a missing secret. */
  hasPassphrase: z.boolean().default(false),
  /** Widget actions that have been applied, but may still be in the widget's queue. */
  appliedWidgetActionIds: z.array(z.string()).default([]),
  /** The check-in note as typed. It may be too long, and `date` may have no check-in yet. */
  noteDraft: z.object({ date: localDateSchema, note: z.string() }).nullable().default(null),
});
export type DeviceState = z.infer<typeof deviceStateSchema>;
