export type AppSwitcherCover = {
  /** Hides the app's preview in the app switcher until the returned function is called. */
  enableCover(): () => void;
};
