export type IncomingLinks = {
  /**
   * Reports each URL that opens the app once, starting with the latest URL that had no listener,
   * such as the one that launched the app. Returns a function that removes `listener`.
   */
  addUrlListener(listener: (url: string) => void): () => void;
};
