import { createAction } from "@reduxjs/toolkit";
import type { LifecycleState } from "@ringlet/platform/appLifecycle";

/** Dispatched once, after the stored data has loaded. */
export const storeOpened = createAction("lifecycle/storeOpened");

export const lifecycleChanged = createAction<LifecycleState>("lifecycle/changed");

/** Matches a launch or a return to the foreground. */
export function isForegroundAction(action: unknown): boolean {
  return (
    storeOpened.match(action) || (lifecycleChanged.match(action) && action.payload === "active")
  );
}
