import { z } from "zod";
import { hueSchema, lookSchema } from "../appearance/appearanceSchema";
import { checkInSchema } from "../checkIns/checkInSchema";
import { idSchema, localDateSchema } from "../records/fieldSchemas";

const widgetItemSchema = z.object({
  id: idSchema,
  name: z.string(),
  roomName: z.string().nullable(),
  hue: hueSchema,
  /** Equals `requiredCount` when the item is done, and never exceeds it. */
  count: z.int().min(0),
  requiredCount: z.int().min(1),
});
export type WidgetItem = z.infer<typeof widgetItemSchema>;

const widgetDaySchema = z.object({
  date: localDateSchema,
  doneCount: z.int().min(0),
  totalCount: z.int().min(0),
  items: z.array(widgetItemSchema),
  mood: checkInSchema.shape.mood.nullable(),
});
export type WidgetDay = z.infer<typeof widgetDaySchema>;

export const widgetSnapshotSchema = z.object({
  look: lookSchema,
  languageTag: z.string(),
  /** When true, no day has items or a mood. */
  isLocked: z.boolean(),
  days: z.array(widgetDaySchema),
  /** The actions that `days` already includes. They stay queued until their write is confirmed. */
  appliedActionIds: z.array(z.string()),
});
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;
