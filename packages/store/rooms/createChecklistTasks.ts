import type { Room } from "@ringlet/domain/rooms/roomSchema";
import { type RoomTask, roomTaskSchema } from "@ringlet/domain/rooms/roomTaskSchema";
import { ROOM_CHECKLISTS } from "@ringlet/ideas/roomChecklists";
import type { Services } from "@ringlet/platform/services";
import { createItemIdentity } from "../items/itemThunks";

/** Returns an unsaved task for each entry in `tier` of the checklist for the type of `room`. */
export function createChecklistTasks(
  room: Room,
  tier: RoomTask["tier"],
  services: Services,
): RoomTask[] {
  return ROOM_CHECKLISTS[room.type][tier].map(({ id, title, everyDays }) =>
    roomTaskSchema.parse({
      ...createItemIdentity(services),
      kind: "roomTask",
      roomId: room.id,
      sourceIdeaId: id,
      title,
      everyDays,
      tier,
      enabled: true,
    }),
  );
}
