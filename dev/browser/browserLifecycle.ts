import type { AppLifecycle } from "@ringlet/platform/appLifecycle";

export const browserLifecycle: AppLifecycle = {
  addChangeListener(listener) {
    const handleChange = () =>
      listener(document.visibilityState === "hidden" ? "background" : "active");
    document.addEventListener("visibilitychange", handleChange);
    return () => document.removeEventListener("visibilitychange", handleChange);
  },
};
