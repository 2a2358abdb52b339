export type Clock = {
  /** Returns milliseconds since the Unix epoch. */
  getTimestamp(): number;
};
