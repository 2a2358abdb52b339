import type { WidgetSnapshot } from "@ringlet/domain/widget/widgetSnapshotSchema";

/** The home-screen widget reads a snapshot and appends actions to a queue. It never opens the store. */
export type WidgetBridge = {
  /** Returns the unvalidated entries of the queue, oldest first within each date. */
  readQueue(): Promise<unknown[]>;
  /** Replaces the snapshot, and removes `savedActionIds` and malformed entries from the queue. */
  publishSnapshot(snapshot: WidgetSnapshot, savedActionIds: readonly string[]): Promise<void>;
  /** Reports an action queued while the app is active. Returns a function that removes `listener`. */
  addActionListener(listener: () => void): () => void;
};
