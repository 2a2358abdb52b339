import { ITEM_ICONS } from "../../../theme/itemIcons";
import { SECTION_APPEARANCE } from "../../../theme/sectionAppearance";

/** The icon and hue of each session kind. */
export const SESSION_APPEARANCE = {
  focus: SECTION_APPEARANCE.focus,
  break: { icon: ITEM_ICONS.coffee, hue: "teal" },
} as const;
