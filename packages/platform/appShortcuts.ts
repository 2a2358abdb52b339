export type AppShortcut = { id: "focus" | "checkIn" | "wins"; title: string };

/** The menu that a long press on the app icon opens. */
export type AppShortcuts = {
  setShortcuts(shortcuts: AppShortcut[]): void;
  /**
   * Reports the id of each selected shortcut once, starting with the latest selection that had no
   * listener, such as the one that launched the app. Returns a function that removes `listener`.
   */
  addSelectionListener(listener: (id: string) => void): () => void;
};
