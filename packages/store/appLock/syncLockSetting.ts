import type { AppStore } from "../openStore";
import { lockSettingChanged, selectIsLockOn } from "./appLockSlice";
import type { AppLock } from "./createAppLock";

/** Keeps `selectIsLockOn` equal to the state of `appLock` until the returned function is called. */
export function syncLockSetting(appLock: AppLock, store: AppStore): () => void {
  function copySetting() {
    const isLockOn = appLock.getState().status !== "off";
    if (isLockOn !== selectIsLockOn(store.getState())) store.dispatch(lockSettingChanged(isLockOn));
  }

  copySetting();
  return appLock.subscribe(copySetting);
}
