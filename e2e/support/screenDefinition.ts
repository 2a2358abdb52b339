import { advanceToStep, returnToFirstStep } from "./onboardingSteps";
import type { PreviewApp } from "./PreviewApp";

/** One state of one screen. The screenshots and the accessibility tests visit each definition. */
export type ScreenDefinition = {
  name: string;
  /** Preview parameters, in addition to `scenario=sample`. */
  parameters?: Record<string, string>;
  /** Starts without a scenario, on the first step of onboarding. */
  isFreshInstall?: boolean;
  /** Navigates to the state from Today, or from the first step of onboarding. */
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
  const parameters = { fontScale: String(fontScale), ...screen.parameters };
  if (screen.isFreshInstall) {
    await app.openPreview(parameters);
    await app.getControl("button", "Skip").waitFor();
    if (look === "calm") await selectCalmInOnboarding(app);
  } else {
    await app.openPreview({ scenario: "sample", ...parameters });
    await app.getControl("heading", "Today").waitFor();
    if (look === "calm") await selectCalmInSettings(app);
  }
  await screen.open(app);
  await app.waitForPaint();
}

async function selectCalmInOnboarding(app: PreviewApp) {
  await advanceToStep(app, "look");
  await app.pressControl("radio", "Calm");
  await returnToFirstStep(app, "look");
}

async function selectCalmInSettings(app: PreviewApp) {
  await app.openSettings();
  await app.pressControl("radio", "Calm");
  await app.pressButton("Back");
  await app.openRootTab("Today");
}
