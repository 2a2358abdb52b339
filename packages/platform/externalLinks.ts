export type ExternalLinks = {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens Ringlet's page in the system settings. */
  openSystemSettings(): Promise<void>;
};
