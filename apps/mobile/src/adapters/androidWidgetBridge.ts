import { toLocalDate } from "@ringlet/domain/dates/localDate";
import type { KeyValueStorage } from "@ringlet/platform/keyValueStorage";
import type { WidgetBridge } from "@ringlet/platform/widgetBridge";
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
export function createAndroidWidgetBridge(storage: KeyValueStorage): WidgetBridge {
  const widgetStorage = createWidgetStorage(storage);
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
      // In the background, a new snapshot would reorder the rows between two presses.
      if (AppState.currentState === "active") for (const listener of listeners) listener();
    }
    await drawWidgets({ [widgetInfo.widgetId]: pageIndex });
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
