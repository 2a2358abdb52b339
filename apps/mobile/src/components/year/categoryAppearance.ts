import Milestone from "lucide-react-native/icons/milestone";
import { SECTION_APPEARANCE } from "../../theme/sectionAppearance";

/** The icon and hue of each `ActivityCategory`. Every category but milestones is a section. */
export const CATEGORY_APPEARANCE = {
  ...SECTION_APPEARANCE,
  milestones: { icon: Milestone, hue: SECTION_APPEARANCE.goals.hue },
};
