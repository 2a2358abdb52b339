import type { PreviewApp } from "../support/PreviewApp";
import type { ScreenDefinition } from "../support/screenDefinition";

const openYear = (app: PreviewApp) => app.openRootTab("Year");

export async function openSeptember(app: PreviewApp) {
  await openYear(app);
  await app.pressButton(/^September, /);
}

export const YEAR_SCREENS: ScreenDefinition[] = [
  { name: "year", parameters: { scenario: "ten-years" }, open: openYear },
  { name: "year-empty", parameters: { scenario: "empty" }, open: openYear },
  { name: "year-month", open: openSeptember },
  {
    name: "year-day",
    async open(app) {
      await openSeptember(app);
      await app.pressControl("radio", / 16 September, /);
    },
  },
  {
    name: "year-totals",
    async open(app) {
      await openYear(app);
      await app.getControl("group", / check-ins$/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "year-card",
    async open(app) {
      await app.openRootTab("Home");
      await app.getControl("button", /^Year, /).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "year-share",
    async open(app) {
      await openYear(app);
      await app.pressButton("Share");
    },
  },
];
