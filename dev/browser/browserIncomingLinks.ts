import type { IncomingLinks } from "@ringlet/platform/incomingLinks";

/** Reports the fragment of the preview's URL as a link: `#focus` becomes `ringlet://focus`. */
export const browserIncomingLinks: IncomingLinks = {
  addUrlListener(listener) {
    function consumeFragment() {
      const { hash, pathname, search } = window.location;
      if (!hash) return;
      window.history.replaceState(null, "", pathname + search);
      listener(`ringlet://${hash.slice(1)}`);
    }

    window.addEventListener("hashchange", consumeFragment);
    consumeFragment();
    return () => window.removeEventListener("hashchange", consumeFragment);
  },
};
