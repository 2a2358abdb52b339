import type { StateFromReducersMapObject } from "@reduxjs/toolkit";
import { appLockSlice } from "./appLock/appLockSlice";
import { lifecycleSlice } from "./lifecycleSlice";
import { persistenceSlice } from "./persistence/persistenceSlice";
import { todaySlice } from "./today/todaySlice";

/** The slices that are not stored, and have their initial state at each launch. */
export const transientReducers = {
  appLock: appLockSlice.reducer,
  lifecycle: lifecycleSlice.reducer,
  persistence: persistenceSlice.reducer,
  today: todaySlice.reducer,
};

export type TransientState = StateFromReducersMapObject<typeof transientReducers>;
