import type { Page } from "@playwright/test";

type Role = Parameters<Page["getByRole"]>[0];
type Name = string | RegExp;

/** Drives the preview by role and label, as a screen reader user would. */
export class PreviewApp {
  constructor(readonly page: Page) {}

  async openPreview(parameters: Record<string, string> = {}) {
    await this.page.goto(`/?${new URLSearchParams(parameters)}`);
  }

  getControl(role: Role, name: Name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  async pressControl(role: Role, name: Name) {
    await this.getControl(role, name).click();
  }

  async pressButton(name: Name) {
    await this.pressControl("button", name);
  }

  async enterText(label: Name, text: string) {
    await this.getControl("textbox", label).fill(text);
  }

  async setColorScheme(colorScheme: "light" | "dark") {
    await this.page.emulateMedia({ colorScheme });
    await this.waitForPaint();
  }

  /** Waits for pending renders and for finite CSS animations, such as the fade of a modal. */
  async waitForPaint() {
    await this.page.evaluate(async () => {
      for (let frameIndex = 0; frameIndex < 4; frameIndex++)
        await new Promise(requestAnimationFrame);
      const animations = document
        .getAnimations()
        .filter(({ effect }) => effect?.getTiming().iterations === 1);
      await Promise.allSettled(animations.map(({ finished }) => finished));
    });
  }

  async openRootTab(name: string) {
    await this.getControl("tablist", "Sections").getByRole("tab", { name }).click();
  }

  async openSection(title: string) {
    await this.openRootTab("Home");
    await this.pressButton(new RegExp(`^${title}, `));
  }

  async openSettings() {
    await this.openRootTab("Home");
    await this.pressButton("Settings");
  }
}
