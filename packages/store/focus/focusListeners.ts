import { getRemainingMs } from "@ringlet/domain/focus/focusTiming";
import { isForegroundAction } from "../lifecycleActions";
import type { StartListening } from "../storeTypes";
import { selectActiveSession } from "./focusSelectors";
import { finishSession } from "./focusThunks";

/** Finishes a running session at its planned end, whichever screen is open. */
export function addFocusListeners(startListening: StartListening): void {
  startListening({
    // Timers stop in the background, so each return to the foreground reads the clock again.
    predicate: (action, state, previousState) =>
      isForegroundAction(action) ||
      selectActiveSession(state) !== selectActiveSession(previousState),
    effect: async (_action, { cancelActiveListeners, delay, dispatch, extra, getState }) => {
      cancelActiveListeners();
      const session = selectActiveSession(getState());
      if (session?.state !== "running") return;

      const readRemainingMs = () => getRemainingMs(session, extra.clock.getTimestamp());
      const hadAlreadyEnded = readRemainingMs() === 0;
      while (readRemainingMs() > 0) await delay(readRemainingMs());
      dispatch(finishSession());
      if (!hadAlreadyEnded) extra.haptics.playEffect("success");
    },
  });
}
