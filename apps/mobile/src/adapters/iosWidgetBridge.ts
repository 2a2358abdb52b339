import { toLocalDate } from "@ringlet/domain/dates/localDate";
import { removeWidgetActions } from "@ringlet/domain/widget/widgetAction";
import type { WidgetBridge } from "@ringlet/platform/widgetBridge";
import { addUserInteractionListener, createWidget } from "expo-widgets";
import { IosWidget } from "../widgets/ios/IosWidget";
import { createWidgetTimeline, type IosWidgetProps } from "../widgets/ios/widgetTimeline";
import { WIDGET_NAME } from "../widgets/widgetName";

export function createIosWidgetBridge(): WidgetBridge {
  const widget = createWidget<IosWidgetProps>(WIDGET_NAME, IosWidget);

  async function readQueue(): Promise<unknown[]> {
    const entries = await widget.getTimeline();
    return entries.flatMap(({ props }) => props.queue);
  }

  return {
    readQueue,
    async publishSnapshot(snapshot, savedActionIds) {
      // `updateTimeline` replaces every entry without a lock, so the read directly precedes it.
      const queue = removeWidgetActions(await readQueue(), savedActionIds);
      widget.updateTimeline(createWidgetTimeline(snapshot, queue, toLocalDate(Date.now())));
    },
    addActionListener(listener) {
      const subscription = addUserInteractionListener(listener);
      return () => subscription.remove();
    },
  };
}
