import type { WakeLock } from "@ringlet/platform/wakeLock";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

// Development builds hold the default tag.
const TAG = "ringlet-focus";

// Both calls reject on Android while there is no activity. The timer does not depend on them.
export const wakeLock: WakeLock = {
  acquireLock() {
    activateKeepAwakeAsync(TAG).catch(() => {});
    return () => void deactivateKeepAwake(TAG).catch(() => {});
  },
};
