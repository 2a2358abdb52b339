import common from "./locales/en/common.json";
import goals from "./locales/en/goals.json";
import habits from "./locales/en/habits.json";
import home from "./locales/en/home.json";
import ideas from "./locales/en/ideas.json";
import items from "./locales/en/items.json";
import onboarding from "./locales/en/onboarding.json";
import recurringItems from "./locales/en/recurringItems.json";
import rooms from "./locales/en/rooms.json";
import settings from "./locales/en/settings.json";
import startup from "./locales/en/startup.json";
import support from "./locales/en/support.json";
import today from "./locales/en/today.json";

export const englishResources = {
  common,
  goals,
  habits,
  home,
  ideas,
  items,
  onboarding,
  recurringItems,
  rooms,
  settings,
  startup,
  support,
  today,
};
