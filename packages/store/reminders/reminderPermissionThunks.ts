import { deviceStateChanged } from "../settings/deviceStateSlice";
import type { AppThunk } from "../storeTypes";
import { selectIsPermissionDenied, selectReminderCount } from "./reminderSelectors";
import { disableAllReminders } from "./reminderSettingsThunks";

/** Prompts if the system allows it, and resolves to whether permission is granted. */
export function requestReminderPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { reminders }) => {
    const isGranted = await reminders.requestPermission();
    dispatch(savePermissionResult(isGranted));
    return isGranted;
  };
}

/**
 * Applies a change made in the system settings. Reminders can be on while the status is
 * `undetermined`, as after an import on a new phone; the prompt then decides whether they stay on.
 */
export function refreshReminderPermission(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { reminders }) => {
    const status = await reminders.getPermissionStatus();
    if (status !== "granted" && selectReminderCount(getState()) === 0) return;
    if (status === "undetermined") await dispatch(requestReminderPermission());
    else dispatch(savePermissionResult(status === "granted"));
  };
}

function savePermissionResult(isGranted: boolean): AppThunk {
  return (dispatch, getState) => {
    const isReminderPermissionDenied = !isGranted;
    if (isReminderPermissionDenied) dispatch(disableAllReminders());
    if (isReminderPermissionDenied !== selectIsPermissionDenied(getState())) {
      dispatch(deviceStateChanged({ isReminderPermissionDenied }));
    }
  };
}
