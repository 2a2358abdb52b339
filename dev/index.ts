// The polyfill must load before uuid.
import "react-native-get-random-values";
import { App } from "@ringlet/mobile/src/App";
import type { AppServices } from "@ringlet/mobile/src/hooks/useServices";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Platform } from "react-native";
import { createFakeBackupAuthorization } from "./fakes/createFakeBackupAuthorization";
import { createFakeBackupStore } from "./fakes/createFakeBackupStore";

// Each branch loads its module on demand, because device libraries throw when a browser imports them.
function createServices(): AppServices {
  if (Platform.OS === "web") {
    const browser: typeof import("./browser/createBrowserServices") = require("./browser/createBrowserServices");
    return browser.createBrowserServices(new URLSearchParams(window.location.search));
  }
  const device: typeof import("@ringlet/mobile/src/adapters/createDeviceServices") = require("@ringlet/mobile/src/adapters/createDeviceServices");
  return {
    ...device.createDeviceServices(),
    backupAuthorization: createFakeBackupAuthorization(),
    backupStore: createFakeBackupStore(),
  };
}

const services = createServices();

registerRootComponent(() => createElement(App, { services }));
