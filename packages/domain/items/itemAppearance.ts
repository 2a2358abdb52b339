import type { Hue, IconName } from "../appearance/appearanceSchema";
import { ROOM_HUE, ROOM_ICON_NAMES, type Room } from "../rooms/roomSchema";
import type { Item } from "./itemSchema";

/** A room task has the icon and hue of its `room`. */
export function getItemAppearance(
  item: Item,
  room: Room | undefined,
): { icon: IconName; hue: Hue } {
  if (item.kind === "roomTask")
    return { icon: ROOM_ICON_NAMES[room?.type ?? "other"], hue: ROOM_HUE };
  return { icon: item.icon, hue: item.hue };
}
