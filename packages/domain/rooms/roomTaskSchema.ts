import { z } from "zod";
import { baseItemSchema } from "../items/baseItemSchema";
import { createRequiredTextSchema, idSchema, localDateSchema } from "../records/fieldSchemas";

export const roomTaskSchema = baseItemSchema.extend({
  kind: z.literal("roomTask"),
  roomId: idSchema,
  title: createRequiredTextSchema(80),
  tier: z.enum(["essential", "deep"]),
  everyDays: z.int().min(1).max(365),
  enabled: z.boolean(),
  initialDoneDate: localDateSchema.nullable().default(null),
});
export type RoomTask = z.infer<typeof roomTaskSchema>;
