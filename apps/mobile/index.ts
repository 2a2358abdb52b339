// The polyfill must load before uuid.
import "react-native-get-random-values";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "./src/App";
import { createDeviceServices } from "./src/adapters/createDeviceServices";

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
