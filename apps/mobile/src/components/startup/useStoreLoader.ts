import type { Services } from "@ringlet/platform/services";
import { createAppLock } from "@ringlet/store/appLock/createAppLock";
import { guardFileSharing } from "@ringlet/store/appLock/guardFileSharing";
import { syncLockSetting } from "@ringlet/store/appLock/syncLockSetting";
import { type AppStore, openStore } from "@ringlet/store/openStore";
import { deleteAllData, deleteAllDataWithoutStore } from "@ringlet/store/reset/deleteAllData";
import { deleteSecretsOnFirstLaunch } from "@ringlet/store/reset/deleteSecrets";
import { useCallback, useEffect, useState } from "react";

/** The lock's secret has been read by the time that `store` or `loadError` is set. */
export function useStoreLoader(services: Services) {
  const [appLock] = useState(() => createAppLock(services));
  const [store, setStore] = useState<AppStore | null>(null);
  const [loadError, setLoadError] = useState<unknown>(null);

  /** Resolves to whether the load succeeded. */
  const reload = useCallback(async () => {
    try {
      await deleteSecretsOnFirstLaunch(services).finally(appLock.loadConfig);
      setStore(await openStore(guardFileSharing(services, appLock)));
      return true;
    } catch (error) {
      setLoadError(error);
      return false;
    }
  }, [services, appLock]);

  useEffect(() => {
    reload();
  }, [reload]);

  useEffect(() => () => store?.close(), [store]);

  useEffect(
    () => services.lifecycle.addChangeListener(appLock.handleLifecycleChange),
    [services, appLock],
  );

  useEffect(() => {
    if (store) return syncLockSetting(appLock, store);
  }, [appLock, store]);

  /** Deletes all data, with or without a store. */
  async function resetApp() {
    if (store) {
      const result = await store.dispatch(deleteAllData());
      await appLock.loadConfig();
      return result;
    }
    const result = await deleteAllDataWithoutStore(services);
    if (result === "deleted") await reload();
    return result;
  }

  return { appLock, store, loadError, reload, resetApp };
}
