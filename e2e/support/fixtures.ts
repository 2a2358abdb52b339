import { test as baseTest, expect } from "@playwright/test";
import { PreviewApp } from "./PreviewApp";

/** Provides `app`, and fails a test in which the page logs an error or throws. */
export const test = baseTest.extend<{ app: PreviewApp }>({
  app: async ({ page }, provideFixture) => {
    const errorMessages: string[] = [];
    page.on("pageerror", (error) => errorMessages.push(error.message));
    page.on("console", (message) => {
      if (message.type() === "error") errorMessages.push(message.text());
    });
    await provideFixture(new PreviewApp(page));
    expect(errorMessages).toEqual([]);
  },
});
