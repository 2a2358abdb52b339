import { z } from "zod";
import { baseItemSchema } from "../items/baseItemSchema";
import { initialDoneDateSchema, intervalLengthSchema } from "../items/intervalFieldSchemas";
import { createRequiredTextSchema, idSchema } from "../records/fieldSchemas";

/** The fields that the task editor saves. */
export const roomTaskDraftSchema = z.object({
  title: createRequiredTextSchema(80),
  everyDays: intervalLengthSchema,
  initialDoneDate: initialDoneDateSchema,
});
export type RoomTaskDraft = z.infer<typeof roomTaskDraftSchema>;

export const roomTaskSchema = baseItemSchema.extend({
  ...roomTaskDraftSchema.shape,
  kind: z.literal("roomTask"),
  roomId: idSchema,
  tier: z.enum(["essential", "deep"]),
  enabled: z.boolean(),
});
export type RoomTask = z.infer<typeof roomTaskSchema>;
