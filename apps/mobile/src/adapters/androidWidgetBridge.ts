import { toLocalDate } from "@ringlet/domain/dates/localDate";
import type { WidgetBridge } from "@ringlet/platform/widgetBridge";
import {
  type ReconcileServices,
  reconcileRemindersFromStorage,
} from "@ringlet/store/reminders/reconcileReminders";
import { createSerialQueue } from "@ringlet/store/serialQueue";
import { AppState } from "react-native";
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetTaskHandlerProps,
} from "react-native-android-widget";
import { v4 as createUuid } from "uuid";
import { renderAndroidWidget } from "../widgets/android/renderAndroidWidget";
import { clickDataSchema } from "../widgets/android/widgetClick";
import { createWidgetStorage } from "../widgets/android/widgetStorage";
import { WIDGET_NAME } from "../widgets/widgetName";

/**
 * Also registers the widget's headless task. Call it while the entry file is evaluated, because
 * Android runs that task without mounting the app.
 */
export function createAndroidWidgetBridge(services: ReconcileServices): WidgetBridge {
  const widgetStorage = createWidgetStorage(services.storage);
  const listeners = new Set<() => void>();
  // The headless task and the app share one JavaScript runtime, so this serializes both.
  const enqueueTask = createSerialQueue();

  /** A widget whose id is not in `pageIndexesById` shows its first page. */
  async function drawWidgets(pageIndexesById: Record<number, number> = {}) {
    const state = await widgetStorage.readState();
    const date = toLocalDate(Date.now());
    await requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: ({ widgetId, height }) =>
        renderAndroidWidget(state, { date, height, pageIndex: pageIndexesById[widgetId] ?? 0 }),
    });
  }

  async function handleTask({ widgetInfo, clickActionData }: WidgetTaskHandlerProps) {
    const { action, pageIndex } = clickDataSchema.parse(clickActionData);
    if (action) {
      const date = toLocalDate(Date.now());
      await widgetStorage.appendAction({ ...action, id: createUuid(), date });
    }
    await drawWidgets({ [widgetInfo.widgetId]: pageIndex });
    if (action) await handleQueuedAction();
  }

  /** In the background the store is not notified, because its snapshot would reorder the rows. */
  async function handleQueuedAction() {
    if (AppState.currentState === "active") {
      for (const listener of listeners) listener();
    } else {
      const { queue } = await widgetStorage.readState();
      // A rejected task runs until its timeout. The next press or launch reconciles again.
      await reconcileRemindersFromStorage(queue, services).catch(() => {});
    }
  }

  registerWidgetTaskHandler((task) => enqueueTask(() => handleTask(task)));

  return {
    readQueue: () => enqueueTask(async () => (await widgetStorage.readState()).queue),
    publishSnapshot: (snapshot, savedActionIds) =>
      enqueueTask(async () => {
        await widgetStorage.replaceSnapshot(snapshot, savedActionIds);
        await drawWidgets();
      }),
    addActionListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
