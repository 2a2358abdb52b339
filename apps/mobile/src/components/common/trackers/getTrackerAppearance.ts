import type { TrackerType } from "@ringlet/domain/trackers/trackerSchema";
import { TRACKER_TYPES } from "@ringlet/domain/trackers/trackerTypes";
import { ITEM_ICONS } from "../../../theme/itemIcons";

export function getTrackerAppearance(type: TrackerType) {
  const { icon, hue } = TRACKER_TYPES[type];
  return { icon: ITEM_ICONS[icon], hue };
}
