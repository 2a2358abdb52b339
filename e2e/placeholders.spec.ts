import { expect } from "@playwright/test";
import { SCREENS } from "./screens/allScreens";
import { test } from "./support/fixtures";
import type { PreviewApp } from "./support/PreviewApp";
import { LOOKS, openScreen, type ScreenDefinition } from "./support/screenDefinition";

const LARGE_TEXT = { width: 320, fontScale: 2 };

const SCREEN_NAMES = [
  "check-in-empty",
  "chore-editor-error",
  "goal-editor",
  "goal-editor-error",
  "habit-editor",
  "ideas",
  "person-editor",
  "room-task-editor",
  "wins-empty",
];

const NEW_TRACKER_SCREEN: ScreenDefinition = {
  name: "new-tracker",
  async open(app) {
    await app.openSection("Working toward");
    await app.pressButton("Add tracker");
  },
};

/** A placeholder never overflows its input, so each is measured as the input's value. */
function listClippedPlaceholders({ page }: PreviewApp) {
  return page.locator("[placeholder]").evaluateAll((inputs: HTMLInputElement[]) => {
    if (inputs.length === 0) throw new Error("The screen has no input with a placeholder");
    for (const input of inputs) input.value = input.placeholder;
    return inputs
      .filter(
        (input) => input.scrollWidth > input.clientWidth || input.scrollHeight > input.clientHeight,
      )
      .map((input) => input.placeholder);
  });
}

for (const look of LOOKS) {
  for (const screen of SCREENS.filter(({ name }) => SCREEN_NAMES.includes(name))) {
    test(`${screen.name}.${look} clips no placeholder with large text`, async ({ app }) => {
      await openScreen(app, screen, { look, ...LARGE_TEXT });

      expect(await listClippedPlaceholders(app)).toEqual([]);
    });
  }

  test(`new-tracker.${look} clips no placeholder of any type with large text`, async ({ app }) => {
    await openScreen(app, NEW_TRACKER_SCREEN, { look, ...LARGE_TEXT });

    for (const typeRadio of await app.getControl("radiogroup", "Type").getByRole("radio").all()) {
      await typeRadio.click();
      expect(await listClippedPlaceholders(app)).toEqual([]);
    }
  });
}
