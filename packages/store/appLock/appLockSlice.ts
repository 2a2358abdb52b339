import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/**
 * A copy of the lock setting for the store's listeners. The lock counts as on until its secret has
 * been read. `syncLockSetting` updates it after that read and after each change.
 */
export const appLockSlice = createSlice({
  name: "appLock",
  initialState: { isLockOn: true },
  reducers: {
    lockSettingChanged(state, { payload: isLockOn }: PayloadAction<boolean>) {
      state.isLockOn = isLockOn;
    },
  },
  selectors: { selectIsLockOn: (state) => state.isLockOn },
});

export const { lockSettingChanged } = appLockSlice.actions;
export const { selectIsLockOn } = appLockSlice.selectors;
