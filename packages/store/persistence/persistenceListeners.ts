import { lifecycleChanged } from "../lifecycleActions";
import type { StartListening } from "../storeTypes";
import { writeFailed } from "./persistenceSlice";
import { flushUserData } from "./persistenceThunks";

const RETRY_DELAY_MS = 10_000;

export function addPersistenceListeners(startListening: StartListening): void {
  startListening({
    actionCreator: lifecycleChanged,
    effect: async ({ payload: lifecycleState }, { dispatch }) => {
      if (lifecycleState !== "active") await dispatch(flushUserData());
    },
  });

  startListening({
    actionCreator: writeFailed,
    effect: async (_action, { cancelActiveListeners, delay, dispatch }) => {
      cancelActiveListeners();
      await delay(RETRY_DELAY_MS);
      await dispatch(flushUserData());
    },
  });
}
