/** Hermes caches the time zone that it starts in, and only a new runtime reads it again. */
export type AppRuntime = {
  /** Whether the device's time zone has changed since the JavaScript runtime started. */
  hasStaleTimeZone(): boolean;
  /** Starts the app again in a new JavaScript runtime. Anything that is not stored is lost. */
  reloadApp(): Promise<void>;
};
