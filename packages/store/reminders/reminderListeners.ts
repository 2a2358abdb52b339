import { isForegroundAction, lifecycleChanged } from "../lifecycleActions";
import { selectIsForeground } from "../lifecycleSlice";
import { createSerialQueue } from "../serialQueue";
import type { StartListening } from "../storeTypes";
import { userDataReplaced } from "../userData";
import { reconcileReminders } from "./reconcileReminders";
import { refreshReminderPermission } from "./reminderPermissionThunks";

export const RECONCILE_DEBOUNCE_MS = 1000;

export function addReminderListeners(startListening: StartListening): void {
  const enqueueTask = createSerialQueue();

  startListening({
    predicate: (action, state, previousState) =>
      isForegroundAction(action) ||
      lifecycleChanged.match(action) ||
      state.data !== previousState.data,
    effect: async (action, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      const isForeground = () => selectIsForeground(getState());

      // Outside the foreground, the app can be suspended before a timer fires.
      const isImmediate =
        !isForeground() || isForegroundAction(action) || userDataReplaced.match(action);
      if (!isImmediate) await delay(RECONCILE_DEBOUNCE_MS);

      await enqueueTask(async () => {
        // A failed query or prompt is not a refusal: it changes no setting, and the next run retries.
        if (isForeground()) await dispatch(refreshReminderPermission()).catch(() => {});
        await dispatch(reconcileReminders());
      });
    },
  });
}
