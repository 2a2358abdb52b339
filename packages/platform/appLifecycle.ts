/** `inactive` is iOS only: the app is visible in the app switcher or under a system prompt. */
export type LifecycleState = "active" | "inactive" | "background";

export type AppLifecycle = {
  /** Returns a function that removes `listener`. */
  addChangeListener(listener: (state: LifecycleState) => void): () => void;
};
