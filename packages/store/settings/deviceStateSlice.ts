import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { type DeviceState, deviceStateSchema } from "@ringlet/domain/settings/deviceStateSchema";

export const deviceStateSlice = createSlice({
  name: "deviceState",
  initialState: deviceStateSchema.parse({}),
  reducers: {
    deviceStateChanged(deviceState, { payload: changes }: PayloadAction<Partial<DeviceState>>) {
      Object.assign(deviceState, changes);
    },
  },
});

export const { deviceStateChanged } = deviceStateSlice.actions;
