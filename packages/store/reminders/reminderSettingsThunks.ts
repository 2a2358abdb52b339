import type { Item } from "@ringlet/domain/items/itemSchema";
import {
  type ReminderSettings,
  reminderSettingsSchema,
} from "@ringlet/domain/reminders/reminderSettingsSchema";
import { selectItems } from "../items/itemSelectors";
import { saveItems } from "../items/itemThunks";
import { settingsChanged } from "../settings/settingsSlice";
import type { AppThunk } from "../storeTypes";
import { selectReminderSettings } from "./reminderSelectors";

export function updateReminderSettings(changes: Partial<ReminderSettings>): AppThunk {
  return (dispatch, getState) => {
    dispatch(settingsChanged({ reminders: { ...selectReminderSettings(getState()), ...changes } }));
  };
}

export function disableAllReminders(): AppThunk {
  return (dispatch, getState) => {
    const changedItems = Object.values(selectItems(getState())).flatMap<Item>((item) => {
      if (item.kind === "habit" && item.reminderTime) return { ...item, reminderTime: null };
      if (item.kind === "chore" && item.reminder) return { ...item, reminder: false };
      return [];
    });
    dispatch(saveItems(changedItems));
    dispatch(updateReminderSettings(reminderSettingsSchema.parse({})));
  };
}
