import { createAction, isAnyOf } from "@reduxjs/toolkit";
import { lockSettingChanged } from "../appLock/appLockSlice";
import { isForegroundAction, lifecycleChanged, storeOpened } from "../lifecycleActions";
import { selectIsForeground } from "../lifecycleSlice";
import { createSerialQueue } from "../serialQueue";
import type { StartListening } from "../storeTypes";
import { userDataReplaced } from "../userData";
import { hasWidgetSourceChanged } from "./widgetSelectors";
import { synchronizeWidget } from "./widgetThunks";

export const WIDGET_DEBOUNCE_MS = 2_000;

const widgetActionQueued = createAction("widget/actionQueued");

function requiresImmediateSync(action: unknown): boolean {
  return (
    isForegroundAction(action) ||
    isAnyOf(lockSettingChanged, userDataReplaced, widgetActionQueued)(action)
  );
}

export function addWidgetListeners(startListening: StartListening): void {
  const enqueueTask = createSerialQueue();

  startListening({
    predicate: (action, state, previousState) =>
      requiresImmediateSync(action) || hasWidgetSourceChanged(state, previousState),
    effect: async (action, { cancelActiveListeners, condition, dispatch, getState }) => {
      cancelActiveListeners();
      // A suspended app runs no timer, so the debounce lasts only while in the foreground.
      if (selectIsForeground(getState()) && !requiresImmediateSync(action)) {
        await condition(lifecycleChanged.match, WIDGET_DEBOUNCE_MS);
      }
      await enqueueTask(() => dispatch(synchronizeWidget()));
    },
  });

  startListening({
    actionCreator: storeOpened,
    effect: async (_action, { condition, dispatch, extra: { widgetBridge } }) => {
      const removeListener = widgetBridge.addActionListener(() => dispatch(widgetActionQueued()));
      // The condition never matches, and rejects when the store is closed.
      await condition(() => false).finally(removeListener);
    },
  });
}
