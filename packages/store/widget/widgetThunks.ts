import { addDays } from "@ringlet/domain/dates/localDate";
import { parseWidgetActions, type WidgetAction } from "@ringlet/domain/widget/widgetAction";
import { saveCheckIn } from "../checkIns/checkInThunks";
import { incrementCompletion } from "../completions/completionThunks";
import { selectIsOnboarded } from "../onboarding/onboardingSelectors";
import { flushUserData } from "../persistence/persistenceThunks";
import { deviceStateChanged } from "../settings/deviceStateSlice";
import type { AppThunk } from "../storeTypes";
import { refreshToday } from "../today/todayThunks";
import { selectAppliedWidgetActionIds, selectWidgetSnapshot } from "./widgetSelectors";

/** Time zones span 26 hours, so after travel the date of a press can be 2 days after today. */
const MAX_DAYS_AHEAD = 2;

/** Applies the queue and publishes a snapshot. Actions stay queued until their write is confirmed. */
export function synchronizeWidget(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { deviceSettings, widgetBridge }) => {
    const actions = parseWidgetActions(await widgetBridge.readQueue());
    dispatch(applyWidgetActions(actions));
    const areActionsSaved = actions.length > 0 && (await dispatch(flushUserData()));

    const snapshot = selectWidgetSnapshot(getState(), deviceSettings.getLocale().languageTag);
    await widgetBridge.publishSnapshot(snapshot, areActionsSaved ? listIds(actions) : []);
  };
}

/** Synchronous, so that the changes and the ids of their `actions` are stored in the same write. */
function applyWidgetActions(actions: readonly WidgetAction[]): AppThunk {
  return (dispatch, getState) => {
    const appliedIds = new Set(selectAppliedWidgetActionIds(getState()));
    if (actions.length === 0 && appliedIds.size === 0) return;
    // The widget has no controls before onboarding, so these actions predate "Delete all data".
    if (!selectIsOnboarded(getState())) return;

    const maxDate = addDays(dispatch(refreshToday()), MAX_DAYS_AHEAD);
    for (const action of actions.filter(({ id, date }) => !appliedIds.has(id) && date <= maxDate)) {
      if (action.type === "setMood") {
        dispatch(saveCheckIn({ date: action.date, mood: action.mood }));
      } else {
        dispatch(incrementCompletion(action.itemId, action.date));
      }
    }
    // Replacing the list also discards the ids that have left the queue.
    dispatch(deviceStateChanged({ appliedWidgetActionIds: listIds(actions) }));
  };
}

function listIds(actions: readonly WidgetAction[]): string[] {
  return actions.map(({ id }) => id);
}
