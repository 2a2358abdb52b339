import { CORE_SCREENS } from "./coreScreens";
import { GOAL_SCREENS } from "./goalScreens";
import { HABIT_SCREENS } from "./habitScreens";
import { IDEA_SCREENS } from "./ideaScreens";
import { ONBOARDING_SCREENS } from "./onboardingScreens";
import { RECURRING_ITEM_SCREENS } from "./recurringItemScreens";
import { ROOM_SCREENS } from "./roomScreens";

export const SCREENS = [
  ...CORE_SCREENS,
  ...GOAL_SCREENS,
  ...HABIT_SCREENS,
  ...IDEA_SCREENS,
  ...ONBOARDING_SCREENS,
  ...RECURRING_ITEM_SCREENS,
  ...ROOM_SCREENS,
];
