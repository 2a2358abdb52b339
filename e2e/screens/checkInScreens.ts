import type { PreviewApp } from "../support/PreviewApp";
import type { ScreenDefinition } from "../support/screenDefinition";

const openCheckIn = (app: PreviewApp) => app.openSection("Check-in");

export const CHECK_IN_SCREENS: ScreenDefinition[] = [
  { name: "check-in-empty", parameters: { scenario: "empty" }, open: openCheckIn },
  {
    name: "check-in",
    async open(app) {
      await openCheckIn(app);
      await app.enterText("Note", "Finished my essay and had time for a walk.");
      await app.pressControl("radio", "Good");
      await app.page.getByText(/Saved$/).waitFor();
    },
  },
  {
    name: "check-in-month",
    async open(app) {
      await openCheckIn(app);
      await app.pressControl("tab", "Month");
      await app.pressButton("Previous month");
      await app.getControl("heading", "Looking back").evaluate((node) => node.scrollIntoView());
    },
  },
  {
    name: "check-in-week",
    async open(app) {
      await openCheckIn(app);
      await app.getControl("heading", "Looking back").evaluate((node) => node.scrollIntoView());
    },
  },
  {
    name: "check-in-error",
    async open(app) {
      await openCheckIn(app);
      await app.pressControl("radio", "Great");
      await app.enterText("Note", "So much happened today. ".repeat(45));
      await app.page.getByRole("alert").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "check-in-discard",
    async open(app) {
      await openCheckIn(app);
      await app.enterText("Note", "Not sure how I feel.");
      await app.pressButton("Back");
    },
  },
  {
    name: "check-in-support",
    async open(app) {
      await openCheckIn(app);
      await app.getControl("heading", /^Need someone/).evaluate((node) => node.scrollIntoView());
    },
  },
];
