import appLock from "./locales/en/appLock.json";
import backup from "./locales/en/backup.json";
import checkIns from "./locales/en/checkIns.json";
import common from "./locales/en/common.json";
import dataTransfer from "./locales/en/dataTransfer.json";
import fasting from "./locales/en/fasting.json";
import focus from "./locales/en/focus.json";
import goals from "./locales/en/goals.json";
import habits from "./locales/en/habits.json";
import home from "./locales/en/home.json";
import ideas from "./locales/en/ideas.json";
import items from "./locales/en/items.json";
import onboarding from "./locales/en/onboarding.json";
import recurringItems from "./locales/en/recurringItems.json";
import reminders from "./locales/en/reminders.json";
import rooms from "./locales/en/rooms.json";
import settings from "./locales/en/settings.json";
import startup from "./locales/en/startup.json";
import support from "./locales/en/support.json";
import today from "./locales/en/today.json";
import trackers from "./locales/en/trackers.json";
import widget from "./locales/en/widget.json";
import wins from "./locales/en/wins.json";
import year from "./locales/en/year.json";

export const englishResources = {
  appLock,
  backup,
  checkIns,
  common,
  dataTransfer,
  fasting,
  focus,
  goals,
  habits,
  home,
  ideas,
  items,
  onboarding,
  recurringItems,
  reminders,
  rooms,
  settings,
  startup,
  support,
  today,
  trackers,
  widget,
  wins,
  year,
};
