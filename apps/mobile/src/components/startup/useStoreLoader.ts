import type { Services } from "@ringlet/platform/services";
import { type AppStore, openStore } from "@ringlet/store/openStore";
import { useCallback, useEffect, useState } from "react";

export function useStoreLoader(services: Services) {
  const [store, setStore] = useState<AppStore | null>(null);
  const [loadError, setLoadError] = useState<unknown>(null);

  /** Resolves to whether the load succeeded. */
  const reload = useCallback(async () => {
    try {
      setStore(await openStore(services));
      return true;
    } catch (error) {
      setLoadError(error);
      return false;
    }
  }, [services]);

  useEffect(() => {
    reload();
  }, [reload]);

  useEffect(() => () => store?.close(), [store]);

  return { store, loadError, reload };
}
