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

/** Determines the `initialDoneDate` of checklist tasks when they are added. It is not stored. */
export const roomConditionSchema = z.enum(["clean", "moderate", "dirty"]);
export type RoomCondition = z.infer<typeof roomConditionSchema>;

/** The fields of the room editor. */
export const roomDraftSchema = roomSchema
  .pick({ name: true, type: true })
  .extend({ condition: roomConditionSchema });
export type RoomDraft = z.infer<typeof roomDraftSchema>;

export const ROOM_HUE: Hue = "teal";

export const ROOM_ICON_NAMES: Record<RoomType, IconName> = {
  kitchen: "cooking-pot",
  bathroom: "bath",
  bedroom: "bed",
  living: "sofa",
  laundry: "washing-machine",
  other: "door-open",
};
