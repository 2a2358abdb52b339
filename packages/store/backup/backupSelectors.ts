import type { RootState } from "../storeTypes";

export const selectLastBackupAt = (state: RootState) => state.data.deviceState.lastBackupAt;
