import { test as baseTest, expect } from "@playwright/test";
import { PreviewApp } from "./PreviewApp";

type Fixtures = {
  /** Each URL that the page has requested so far from an origin other than `baseURL`. */
  externalRequestUrls: string[];
  /**
   * Fails a test in which the page makes an external request, throws or logs an error. Chromium
   * logs an error for each request to `baseURL` that names no file of the preview.
   */
  app: PreviewApp;
};

export const test = baseTest.extend<Fixtures>({
  externalRequestUrls: async ({ baseURL, context, page }, provideFixture) => {
    const externalRequestUrls: string[] = [];
    context.on("request", (request) => {
      if (new URL(request.url()).origin !== baseURL) externalRequestUrls.push(request.url());
    });
    page.on("websocket", (webSocket) => externalRequestUrls.push(webSocket.url()));
    await provideFixture(externalRequestUrls);
  },

  app: async ({ externalRequestUrls, page }, provideFixture) => {
    const errorMessages: string[] = [];
    page.on("pageerror", (error) => errorMessages.push(error.message));
    page.on("console", (message) => {
      if (message.type() === "error") errorMessages.push(message.text());
    });
    await provideFixture(new PreviewApp(page));
    expect(externalRequestUrls).toEqual([]);
    expect(errorMessages).toEqual([]);
  },
});
