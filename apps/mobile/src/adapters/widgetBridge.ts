import type { WidgetBridge } from "@ringlet/platform/widgetBridge";
import type { ReconcileServices } from "@ringlet/store/reminders/reconcileReminders";
import { Platform } from "react-native";

/** Each branch loads its adapter on demand, so neither platform evaluates the other's library. */
export function createWidgetBridge(services: ReconcileServices): WidgetBridge {
  if (Platform.OS === "ios") {
    const adapter: typeof import("./iosWidgetBridge") = require("./iosWidgetBridge");
    return adapter.createIosWidgetBridge();
  } else {
    const adapter: typeof import("./androidWidgetBridge") = require("./androidWidgetBridge");
    return adapter.createAndroidWidgetBridge(services);
  }
}
