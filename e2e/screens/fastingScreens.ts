import { DAY_MS, MINUTE_MS } from "@ringlet/domain/dates/localDate";
import type { PreviewApp } from "../support/PreviewApp";
import type { ScreenDefinition } from "../support/screenDefinition";

const openFasting = (app: PreviewApp) => app.openSection("Fasting");

async function advanceOpenFast(app: PreviewApp, durationMs: number) {
  await openFasting(app);
  await app.pressButton("Start");
  await app.getControl("button", "End").waitFor();
  await app.page.clock.fastForward(durationMs);
}

export const FASTING_SCREENS: ScreenDefinition[] = [
  { name: "fasting", open: openFasting },
  { name: "fasting-gate", parameters: { scenario: "empty" }, open: openFasting },
  {
    name: "fasting-empty",
    parameters: { scenario: "empty" },
    async open(app) {
      await openFasting(app);
      await app.pressButton("I am 18 or older");
    },
  },
  { name: "fasting-running", open: (app) => advanceOpenFast(app, 205 * MINUTE_MS) },
  { name: "fasting-expired", open: (app) => advanceOpenFast(app, 8 * DAY_MS) },
  {
    name: "fasting-history",
    async open(app) {
      await openFasting(app);
      await app.getControl("button", /^10 Oct, /).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "fasting-editor-error",
    async open(app) {
      await openFasting(app);
      await app.pressButton(/^12 Oct, /);
      await app.pressButton("Clear End time");
      await app.pressButton("Save");
    },
  },
];
