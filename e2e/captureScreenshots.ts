import { SCREENS } from "./screens/allScreens";
import { test } from "./support/fixtures";
import { COLOR_SCHEMES, LOOKS, openScreen } from "./support/screenDefinition";

for (const screen of SCREENS) {
  const pathPrefix = `dist/screenshots/${screen.name}`;

  for (const look of LOOKS) {
    test(`${screen.name}.${look}`, async ({ app }) => {
      await openScreen(app, screen, { look });
      for (const colorScheme of COLOR_SCHEMES) {
        await app.setColorScheme(colorScheme);
        await app.page.screenshot({ path: `${pathPrefix}.${look}-${colorScheme}.png` });
      }
    });
  }

  test(`${screen.name}.large-text`, async ({ app }) => {
    await openScreen(app, screen, { width: 320, fontScale: 2 });
    await app.page.screenshot({ path: `${pathPrefix}.large-text.png` });
  });
}
