export type ShareSheet = {
  /** Resolves in the same way whether the user shares or cancels. */
  shareText(text: string): Promise<void>;
};
