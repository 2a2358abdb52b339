import { z } from "zod";
import type { Hue, IconName } from "../appearance/appearanceSchema";
import { createRequiredTextSchema, idSchema } from "../records/fieldSchemas";

export const roomTypeSchema = z.enum([
  "kitchen",
  "bathroom",
  "bedroom",
  "living",
  "laundry",
  "other",
]);
export type RoomType = z.infer<typeof roomTypeSchema>;

export const roomSchema = z.object({
  id: idSchema,
  name: createRequiredTextSchema(40),
  type: roomTypeSchema,
  order: z.int(),
});
export type Room = z.infer<typeof roomSchema>;

export const ROOM_HUE: Hue = "teal";

export const ROOM_ICON_NAMES: Record<RoomType, IconName> = {
  kitchen: "cooking-pot",
  bathroom: "bath",
  bedroom: "bed",
  living: "sofa",
  laundry: "washing-machine",
  other: "door-open",
};
