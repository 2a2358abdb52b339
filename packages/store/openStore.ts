import { configureStore, createListenerMiddleware, type Store } from "@reduxjs/toolkit";
import type { Services } from "@ringlet/platform/services";
import { persistStore } from "redux-persist";
import { addNoteDraftListeners } from "./checkIns/noteDraftListeners";
import { addDataTransferListeners } from "./dataTransfer/dataTransferListeners";
import { addFocusListeners } from "./focus/focusListeners";
import { lifecycleChanged, storeOpened } from "./lifecycleActions";
import { createPersistedReducer } from "./persistence/createPersistedReducer";
import { openDatabase } from "./persistence/database";
import { addPersistenceListeners } from "./persistence/persistenceListeners";
import { flushUserData } from "./persistence/persistenceThunks";
import { addReminderListeners } from "./reminders/reminderListeners";
import type { AppDispatch, RootState, ThunkContext } from "./storeTypes";
import { addTodayListeners } from "./today/todayListeners";
import { transientReducers } from "./transientState";
import { addWidgetListeners } from "./widget/widgetListeners";

export type AppStore = Omit<Store<RootState>, "dispatch"> & {
  dispatch: AppDispatch;
  /** Removes the store's listeners and cancels their timers. */
  close(): void;
};

/** Loads the stored data and starts a store on it. Rejects, without writing, if the load fails. */
export async function openStore(services: Services): Promise<AppStore> {
  const database = await openDatabase(services.storage);
  const context: ThunkContext = { ...services, database };
  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkContext>({
    extra: context,
  });
  const writeChanges = (): Promise<boolean> => store.dispatch(flushUserData());

  const store = configureStore({
    reducer: { ...transientReducers, data: createPersistedReducer(writeChanges) },
    preloadedState: { data: database.loadedData },
    middleware: (getDefaultMiddleware) =>
      // Both development checks would traverse the whole history after each action.
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
  await new Promise<void>((resolve) => persistStore(store, null, resolve));

  addPersistenceListeners(listeners.startListening);
  addTodayListeners(listeners.startListening);
  addDataTransferListeners(listeners.startListening);
  addNoteDraftListeners(listeners.startListening);
  addWidgetListeners(listeners.startListening);
  addFocusListeners(listeners.startListening);
  addReminderListeners(listeners.startListening);
  const removeLifecycleListener = services.lifecycle.addChangeListener((state) =>
    store.dispatch(lifecycleChanged(state)),
  );
  store.dispatch(storeOpened());

  return {
    ...store,
    close() {
      removeLifecycleListener();
      listeners.clearListeners();
    },
  };
}
