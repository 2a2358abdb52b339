import type { AppLifecycle } from "@ringlet/platform/appLifecycle";
import { AppState } from "react-native";

export const appLifecycle: AppLifecycle = {
  addChangeListener(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active" || state === "inactive" || state === "background") listener(state);
    });
    return () => subscription.remove();
  },
};
