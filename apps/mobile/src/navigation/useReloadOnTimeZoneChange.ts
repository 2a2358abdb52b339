import { useFocusEffect } from "@react-navigation/native";
import { flushUserData } from "@ringlet/store/persistence/persistenceThunks";
import { useCallback } from "react";
import { useAppDispatch } from "../hooks/storeHooks";
import { useServices } from "../hooks/useServices";

/**
 * Reloads the app after a change of time zone, once all data is stored. It acts only while the
 * calling screen is focused, so that a form above that screen keeps its unsaved text.
 */
export function useReloadOnTimeZoneChange(): void {
  const { appRuntime, lifecycle } = useServices();
  const dispatch = useAppDispatch();

  useFocusEffect(
    useCallback(() => {
      async function reloadIfStale() {
        if (!appRuntime.hasStaleTimeZone()) return;
        const isStored = await dispatch(flushUserData());
        if (isStored) await appRuntime.reloadApp();
      }

      reloadIfStale();
      return lifecycle.addChangeListener((lifecycleState) => {
        if (lifecycleState === "active") reloadIfStale();
      });
    }, [appRuntime, dispatch, lifecycle]),
  );
}
