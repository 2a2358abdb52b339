import type { PreviewApp } from "./PreviewApp";

export const PIN = "2580";
export const WRONG_PIN = "1111";

export async function enterDigits(app: PreviewApp, digits: string) {
  for (const digit of digits) await app.pressButton(digit);
}

export async function enterPin(app: PreviewApp, pin: string) {
  await enterDigits(app, pin);
  await app.pressButton("Continue");
}

export async function openLockSettings(app: PreviewApp) {
  await app.openSettings();
  await app.pressButton(/^App lock, /);
}

export async function toggleLock(app: PreviewApp) {
  await openLockSettings(app);
  await app.pressControl("switch", /^Lock Ringlet/);
}

/** Needs the preview parameter `deviceLock=none`. */
export async function enablePinLock(app: PreviewApp) {
  await toggleLock(app);
  await enterPin(app, PIN);
  await enterPin(app, PIN);
  await app.getControl("button", "Change PIN").waitFor();
}

export async function enableDeviceLock(app: PreviewApp) {
  app.page.once("dialog", (dialog) => dialog.accept());
  await toggleLock(app);
  await app.page.getByRole("switch", { checked: true }).waitFor();
}

/** Hides the page, moves the clock 61 s forward, and shows the page again. */
export async function suspendUntilLocked({ page }: PreviewApp) {
  const setVisibility = (state: DocumentVisibilityState) =>
    page.evaluate((value) => {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }, state);

  await setVisibility("hidden");
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + 61_000);
  await setVisibility("visible");
}
