import type { AppLock } from "@ringlet/store/appLock/createAppLock";
import type { LockState } from "@ringlet/store/appLock/lockState";
import { createContext, useSyncExternalStore } from "react";
import { useRequiredContext } from "../../../hooks/useRequiredContext";

export const AppLockContext = createContext<AppLock | null>(null);

export function useAppLock(): AppLock {
  return useRequiredContext(AppLockContext, "AppLockContext");
}

export function useLockState(): LockState {
  const { subscribe, getState } = useAppLock();
  return useSyncExternalStore(subscribe, getState);
}
