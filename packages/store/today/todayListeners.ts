import { MINUTE_MS } from "@ringlet/domain/dates/localDate";
import { isForegroundAction, lifecycleChanged } from "../lifecycleActions";
import type { StartListening } from "../storeTypes";
import { itemsUnpinned } from "./todaySlice";
import { refreshToday } from "./todayThunks";

export function addTodayListeners(startListening: StartListening): void {
  // A check at each full minute follows midnight, and also a change of the clock or the time zone.
  startListening({
    predicate: isForegroundAction,
    effect: async (_action, { cancelActiveListeners, delay, dispatch, extra, signal }) => {
      cancelActiveListeners();
      while (!signal.aborted) {
        dispatch(refreshToday());
        await delay(MINUTE_MS - (extra.clock.getTimestamp() % MINUTE_MS));
      }
    },
  });

  startListening({
    actionCreator: lifecycleChanged,
    effect: ({ payload: lifecycleState }, { dispatch }) => {
      if (lifecycleState === "background") dispatch(itemsUnpinned());
    },
  });
}
