import { expect, test } from "vitest";
import { APP_LINKS, parseAppLink, parseDestination } from "./appLinks";

test.each(Object.entries(APP_LINKS))("%s is the destination of %s", (destination, url) => {
  expect(parseAppLink(url)).toBe(destination);
});

test.each(["ringlet://focus/", "Ringlet://Focus", "ringlet://focus?a=1", "ringlet://focus/#top"])(
  "%s resolves to Focus",
  (url) => {
    expect(parseAppLink(url)).toBe("focus");
  },
);

test.each(["", "focus", "ringlet://", "ringlet://fasting", "ringlet://focus/x", "ringlet://%"])(
  "the unknown URL %j resolves to Today",
  (url) => {
    expect(parseAppLink(url)).toBe("today");
  },
);

test.each(["", "settings", "constructor", undefined])(
  "the unknown name %j resolves to Today",
  (name) => {
    expect(parseDestination(name)).toBe("today");
  },
);
