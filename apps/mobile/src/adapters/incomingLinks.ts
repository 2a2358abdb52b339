import type { IncomingLinks } from "@ringlet/platform/incomingLinks";
import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";

export const incomingLinks: IncomingLinks = {
  addUrlListener(listener) {
    // The native module keeps the latest URL, of a cold or a warm start, until it is cleared.
    function consumeUrl(url: string | null) {
      if (!url) return;
      clearInitialURL();
      listener(url);
    }

    const subscription = addEventListener("url", ({ url }) => consumeUrl(url));
    consumeUrl(getLinkingURL());
    return () => subscription.remove();
  },
};
