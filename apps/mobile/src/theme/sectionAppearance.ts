import type { Hue } from "@ringlet/domain/appearance/appearanceSchema";
import { ROOM_HUE } from "@ringlet/domain/rooms/roomSchema";
import type { LucideIcon } from "lucide-react-native";
import { ITEM_ICONS } from "./itemIcons";

/** The icon and hue that identify each section, on every screen that refers to it. */
export const SECTION_APPEARANCE = {
  habits: { icon: ITEM_ICONS.repeat, hue: "blue" },
  goals: { icon: ITEM_ICONS.flag, hue: "amber" },
  rooms: { icon: ITEM_ICONS.house, hue: ROOM_HUE },
  focus: { icon: ITEM_ICONS.timer, hue: "violet" },
  wins: { icon: ITEM_ICONS.trophy, hue: "rose" },
  trackers: { icon: ITEM_ICONS.mountain, hue: "green" },
  recurringItems: { icon: ITEM_ICONS["heart-handshake"], hue: "rose" },
  checkIns: { icon: ITEM_ICONS.smile, hue: "amber" },
  fasting: { icon: ITEM_ICONS.hourglass, hue: "teal" },
  year: { icon: ITEM_ICONS["calendar-days"], hue: "blue" },
} satisfies Record<string, { icon: LucideIcon; hue: Hue }>;

export type SectionName = keyof typeof SECTION_APPEARANCE;
