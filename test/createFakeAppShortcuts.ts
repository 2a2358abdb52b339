import { createBufferedEmitter } from "@ringlet/mobile/src/adapters/createBufferedEmitter";
import type { AppShortcut } from "@ringlet/platform/appShortcuts";

export function createFakeAppShortcuts() {
  const selections = createBufferedEmitter();

  const appShortcuts = {
    shortcuts: [] as AppShortcut[],
    emitSelection: selections.emitValue,

    setShortcuts(shortcuts: AppShortcut[]) {
      appShortcuts.shortcuts = shortcuts;
    },
    addSelectionListener: selections.addListener,
  };
  return appShortcuts;
}
