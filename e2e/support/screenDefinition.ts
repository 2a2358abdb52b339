import type { PreviewApp } from "./PreviewApp";

/** One state of one screen. The screenshots and the accessibility tests visit each definition. */
export type ScreenDefinition = {
  name: string;
  /** Preview parameters, in addition to `scenario=sample`. */
  parameters?: Record<string, string>;
  /** Navigates from Today to the state. */
  open(app: PreviewApp): Promise<unknown>;
};

export const LOOKS = ["playful", "calm"] as const;
export const COLOR_SCHEMES = ["light", "dark"] as const;

type Variant = { look?: (typeof LOOKS)[number]; width?: number; fontScale?: number };

export async function openScreen(
  app: PreviewApp,
  screen: ScreenDefinition,
  { look = "playful", width = 390, fontScale = 1 }: Variant,
) {
  await app.page.clock.setSystemTime("2027-10-14T18:30:00+01:00");
  await app.page.setViewportSize({ width, height: 844 });
  await app.page.emulateMedia({ reducedMotion: "reduce" });
  await app.openPreview({ scenario: "sample", fontScale: String(fontScale), ...screen.parameters });
  await app.getControl("heading", "Today").waitFor();
  if (look === "calm") {
    await app.openSettings();
    await app.pressControl("radio", "Calm");
    await app.pressButton("Back");
    await app.openRootTab("Today");
  }
  await screen.open(app);
  await app.waitForPaint();
}
