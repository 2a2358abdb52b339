import type { AppShortcuts } from "@ringlet/platform/appShortcuts";
import { addListener, initial as launchAction, setItems } from "expo-quick-actions";
import { Platform } from "react-native";
import { createBufferedEmitter } from "./createBufferedEmitter";

/** The Android names are the keys of `androidIcons` in app.config.ts. */
const ICONS = {
  focus: { ios: "symbol:timer", android: "shortcut_focus" },
  checkIn: { ios: "symbol:face.smiling", android: "shortcut_check_in" },
  wins: { ios: "symbol:trophy", android: "shortcut_wins" },
};

export function createAppShortcuts(): AppShortcuts {
  // The library never clears `launchAction`, and drops a selection that has no listener.
  const selections = createBufferedEmitter(launchAction?.id);
  addListener(({ id }) => selections.emitValue(id));

  return {
    setShortcuts(shortcuts) {
      const items = shortcuts.map((item) => ({ ...item, icon: Platform.select(ICONS[item.id]) }));
      // Android rejects while there is no activity, and keeps the items of the previous launch.
      setItems(items).catch(() => {});
    },
    addSelectionListener: selections.addListener,
  };
}
