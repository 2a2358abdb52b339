import { APP_LOCK_SCREENS } from "./appLockScreens";
import { BACKUP_SCREENS } from "./backupScreens";
import { CHECK_IN_SCREENS } from "./checkInScreens";
import { CORE_SCREENS } from "./coreScreens";
import { DATA_TRANSFER_SCREENS } from "./dataTransferScreens";
import { FASTING_SCREENS } from "./fastingScreens";
import { FOCUS_SCREENS } from "./focusScreens";
import { GOAL_SCREENS } from "./goalScreens";
import { HABIT_SCREENS } from "./habitScreens";
import { IDEA_SCREENS } from "./ideaScreens";
import { ONBOARDING_SCREENS } from "./onboardingScreens";
import { RECURRING_ITEM_SCREENS } from "./recurringItemScreens";
import { REMINDER_SCREENS } from "./reminderScreens";
import { ROOM_SCREENS } from "./roomScreens";
import { SUPPORT_SCREENS } from "./supportScreens";
import { TODAY_SCREENS } from "./todayScreens";
import { TRACKER_SCREENS } from "./trackerScreens";
import { WIN_SCREENS } from "./winScreens";
import { YEAR_SCREENS } from "./yearScreens";

export const SCREENS = [
  ...APP_LOCK_SCREENS,
  ...BACKUP_SCREENS,
  ...CHECK_IN_SCREENS,
  ...CORE_SCREENS,
  ...DATA_TRANSFER_SCREENS,
  ...FASTING_SCREENS,
  ...FOCUS_SCREENS,
  ...GOAL_SCREENS,
  ...HABIT_SCREENS,
  ...IDEA_SCREENS,
  ...ONBOARDING_SCREENS,
  ...RECURRING_ITEM_SCREENS,
  ...REMINDER_SCREENS,
  ...ROOM_SCREENS,
  ...SUPPORT_SCREENS,
  ...TODAY_SCREENS,
  ...TRACKER_SCREENS,
  ...WIN_SCREENS,
  ...YEAR_SCREENS,
];
