import type { Look } from "@ringlet/domain/appearance/appearanceSchema";
import type { AppStore } from "@ringlet/store/openStore";
import { selectLook } from "@ringlet/store/settings/settingsSelectors";
import { EMPTY_USER_DATA } from "@ringlet/store/userData";
import { useSyncExternalStore } from "react";

const subscribeToNothing = () => () => {};

/** Returns the user's look, or the default look while there is no store. */
export function useStoredLook(store: AppStore | null): Look {
  return useSyncExternalStore(store?.subscribe ?? subscribeToNothing, () =>
    store ? selectLook(store.getState()) : EMPTY_USER_DATA.settings.look,
  );
}
