import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { type Settings, settingsSchema } from "@ringlet/domain/settings/settingsSchema";

export const settingsSlice = createSlice({
  name: "settings",
  initialState: settingsSchema.parse({}),
  reducers: {
    settingsChanged(settings, { payload: changes }: PayloadAction<Partial<Settings>>) {
      return settingsSchema.parse({ ...settings, ...changes });
    },
    tipDismissed(settings, { payload: tipId }: PayloadAction<string>) {
      if (!settings.tipsDismissed.includes(tipId)) settings.tipsDismissed.push(tipId);
    },
  },
});

export const { settingsChanged, tipDismissed } = settingsSlice.actions;
