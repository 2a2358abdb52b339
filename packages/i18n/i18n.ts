import { createInstance } from "i18next";
import { englishResources } from "./resources";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    fallbackNS: "common";
    resources: typeof englishResources;
  }
}

/** Each feature has a namespace, and the keys of `common` resolve in all of them. */
export const i18n = createInstance();

i18n.init({
  lng: "en",
  resources: { en: englishResources },
  defaultNS: "common",
  fallbackNS: "common",
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});
