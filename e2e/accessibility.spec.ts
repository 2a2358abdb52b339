import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { SCREENS } from "./screens/allScreens";
import { test } from "./support/fixtures";
import { COLOR_SCHEMES, LOOKS, openScreen } from "./support/screenDefinition";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

for (const screen of SCREENS) {
  for (const look of LOOKS) {
    test(`${screen.name}.${look} has no axe violation`, async ({ app }) => {
      await openScreen(app, screen, { look });

      for (const colorScheme of COLOR_SCHEMES) {
        await app.setColorScheme(colorScheme);
        const { violations } = await new AxeBuilder({ page: app.page })
          .withTags(WCAG_TAGS)
          .setLegacyMode()
          .analyze();
        const summaries = violations.flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${id} (${colorScheme}): ${html}`),
        );
        expect(summaries).toEqual([]);
      }
    });
  }
}
