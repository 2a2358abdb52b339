import { expect } from "@playwright/test";
import {
  enableDeviceLock,
  enablePinLock,
  enterPin,
  PIN,
  suspendUntilLocked,
} from "./support/appLockSteps";
import { test } from "./support/fixtures";

test.describe("the app lock with a PIN", () => {
  test.beforeEach(async ({ app }) => {
    await app.openPreview({ deviceLock: "none" });
    await app.pressButton("Skip");
    await enablePinLock(app);
  });

  test("survives a reload", async ({ app }) => {
    await app.page.reload();
    await expect(app.page.getByRole("heading")).toHaveText(["Ringlet is locked"]);

    await enterPin(app, PIN);

    await expect(app.getControl("heading", "Today")).toBeVisible();
  });

  test("hides an open sheet until the unlock", async ({ app }) => {
    await app.page.reload();
    await enterPin(app, PIN);
    await app.pressButton("Add something");

    await suspendUntilLocked(app);
    await expect(app.page.getByRole("heading")).toHaveText(["Ringlet is locked"]);

    await enterPin(app, PIN);
    await expect(app.getControl("heading", "Add something")).toBeVisible();
  });

  test("keeps keyboard focus out of the content", async ({ app }) => {
    await suspendUntilLocked(app);
    await app.getControl("heading", "Ringlet is locked").waitFor();
    const hiddenSwitch = app.page.getByRole("switch", {
      name: /^Lock Ringlet/,
      includeHidden: true,
    });

    await hiddenSwitch.focus();

    await expect(hiddenSwitch).not.toBeFocused();
  });

  test("fits a 320 by 568 screen without scrolling", async ({ app }) => {
    await app.page.setViewportSize({ width: 320, height: 568 });

    await suspendUntilLocked(app);

    await expect(app.getControl("button", "Forgot PIN")).toBeInViewport({ ratio: 1 });
  });

  test("stays off after Forgot PIN and a reload", async ({ app }) => {
    await suspendUntilLocked(app);
    await app.pressButton("Forgot PIN");
    await app.pressButton("Delete all data");
    await app.pressButton("Delete for good");
    await app.getControl("heading", "Welcome to Ringlet").waitFor();

    await app.page.reload();

    await expect(app.getControl("heading", "Welcome to Ringlet")).toBeVisible();
  });
});

test("the app lock with a device lock prompts after a resume", async ({ app }) => {
  await app.openPreview({ scenario: "empty" });
  await enableDeviceLock(app);
  const acceptedPrompt = app.page.waitForEvent("dialog").then(async (dialog) => {
    await dialog.accept();
    return dialog.message();
  });

  await suspendUntilLocked(app);

  expect(await acceptedPrompt).toContain("Unlock Ringlet");
  await expect(app.getControl("heading", "App lock")).toBeVisible();
});
