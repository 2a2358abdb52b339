import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import {
  MAX_DISMISSED_TIP_COUNT,
  type Settings,
  settingsSchema,
} from "@ringlet/domain/settings/settingsSchema";

export const settingsSlice = createSlice({
  name: "settings",
  initialState: settingsSchema.parse({}),
  reducers: {
    settingsChanged(settings, { payload: changes }: PayloadAction<Partial<Settings>>) {
      return settingsSchema.parse({ ...settings, ...changes });
    },
    tipDismissed(settings, { payload: tipId }: PayloadAction<string>) {
      const tipIds = new Set([...settings.tipsDismissed, tipId]);
      // An imported list can be full, and a longer one would fail the next load.
      settings.tipsDismissed = [...tipIds].slice(-MAX_DISMISSED_TIP_COUNT);
    },
  },
});

export const { settingsChanged, tipDismissed } = settingsSlice.actions;
