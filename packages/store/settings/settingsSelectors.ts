import type { RootState } from "../storeTypes";

export const selectSettings = (state: RootState) => state.data.settings;

export const selectLook = (state: RootState) => selectSettings(state).look;

export const selectIsTipDismissed = (state: RootState, tipId: string) =>
  selectSettings(state).tipsDismissed.includes(tipId);
