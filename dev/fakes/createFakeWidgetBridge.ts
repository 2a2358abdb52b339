import { removeWidgetActions } from "@ringlet/domain/widget/widgetAction";
import type { WidgetSnapshot } from "@ringlet/domain/widget/widgetSnapshotSchema";
import type { WidgetBridge } from "@ringlet/platform/widgetBridge";

type FakeWidgetBridge = WidgetBridge & {
  /** The most recently published snapshot. */
  snapshot: WidgetSnapshot | null;
  publishCount: number;
  /** Simulates a press on the widget. */
  enqueueAction(action: unknown): void;
  /** Calls the action listeners. */
  emitAction(): void;
};

/** Keeps the snapshot and the queue in memory, for the browser preview and for tests. */
export function createFakeWidgetBridge(initialQueue: readonly unknown[] = []): FakeWidgetBridge {
  const listeners = new Set<() => void>();
  let queue = [...initialQueue];

  const bridge: FakeWidgetBridge = {
    snapshot: null,
    publishCount: 0,
    readQueue: async () => [...queue],
    async publishSnapshot(snapshot, savedActionIds) {
      bridge.snapshot = snapshot;
      bridge.publishCount += 1;
      queue = removeWidgetActions(queue, savedActionIds);
    },
    addActionListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    enqueueAction: (action) => void queue.push(action),
    emitAction() {
      for (const listener of listeners) listener();
    },
  };
  return bridge;
}
