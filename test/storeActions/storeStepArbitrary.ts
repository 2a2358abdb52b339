import { lookSchema } from "@ringlet/domain/appearance/appearanceSchema";
import { DAY_MS, MINUTE_MS } from "@ringlet/domain/dates/localDate";
import { BREAK_MINUTES_RANGE, FOCUS_MINUTES_RANGE } from "@ringlet/domain/settings/settingsSchema";
import { updateReminderSettings } from "@ringlet/store/reminders/reminderSettingsThunks";
import { settingsChanged, tipDismissed } from "@ringlet/store/settings/settingsSlice";
import fc from "fast-check";
import { defineAction } from "./defineAction";
import { GOAL_ACTIONS } from "./goalActions";
import { IDEA_ACTIONS } from "./ideaActions";
import { ITEM_ACTIONS } from "./itemActions";
import { LOG_ACTIONS } from "./logActions";
import { localTimeArbitrary } from "./valueArbitraries";

const settingChanges = fc.record({
  look: fc.constantFrom(...lookSchema.options),
  ageConfirmed18: fc.boolean(),
  focusMinutes: fc.integer(FOCUS_MINUTES_RANGE),
  breakMinutes: fc.integer(BREAK_MINUTES_RANGE),
});

const reminderChanges = fc.record({
  checkInTime: fc.option(localTimeArbitrary),
  recurringItemsTime: fc.option(localTimeArbitrary),
  weeklyWinsTime: fc.option(localTimeArbitrary),
  isFocusEndOn: fc.boolean(),
});

const SETTING_ACTIONS = [
  defineAction("settingsChanged", [settingChanges], settingsChanged),
  defineAction("tipDismissed", [fc.constantFrom("goals", "focus")], tipDismissed),
  defineAction("updateReminderSettings", [reminderChanges], updateReminderSettings),
];

/**
 * One step of a session that starts at `DEFAULT_NOW`: move the clock by `clockChangeMs`, which can
 * be negative, and then dispatch `action.thunk`.
 */
export const storeStepArbitrary = fc.record({
  clockChangeMs: fc.oneof(
    { weight: 8, arbitrary: fc.nat(5 * MINUTE_MS) },
    { weight: 1, arbitrary: fc.integer({ min: -DAY_MS, max: 10 * DAY_MS }) },
  ),
  action: fc.oneof(
    ...ITEM_ACTIONS,
    ...GOAL_ACTIONS,
    ...IDEA_ACTIONS,
    ...LOG_ACTIONS,
    ...SETTING_ACTIONS,
  ),
});
