import AsyncStorage from "@react-native-async-storage/async-storage";
import type { WidgetBridge } from "@ringlet/platform/widgetBridge";
import { Platform } from "react-native";

/** Each branch loads its adapter on demand, so neither platform evaluates the other's library. */
export function createWidgetBridge(): WidgetBridge {
  if (Platform.OS === "ios") {
    const adapter: typeof import("./iosWidgetBridge") = require("./iosWidgetBridge");
    return adapter.createIosWidgetBridge();
  } else {
    const adapter: typeof import("./androidWidgetBridge") = require("./androidWidgetBridge");
    return adapter.createAndroidWidgetBridge(AsyncStorage);
  }
}
