import { advanceToStep } from "../support/onboardingSteps";
import type { ScreenDefinition } from "../support/screenDefinition";

export const ONBOARDING_SCREENS: ScreenDefinition[] = [
  { name: "onboarding-welcome", isFreshInstall: true, open: async () => {} },
  {
    name: "onboarding-sections",
    isFreshInstall: true,
    open: (app) => advanceToStep(app, "sections"),
  },
  {
    name: "onboarding-privacy",
    isFreshInstall: true,
    open: (app) => advanceToStep(app, "privacy"),
  },
  { name: "onboarding-look", isFreshInstall: true, open: (app) => advanceToStep(app, "look") },
  {
    name: "onboarding-starter",
    isFreshInstall: true,
    open: (app) => advanceToStep(app, "starter"),
  },
  {
    name: "onboarding-starter-selected",
    isFreshInstall: true,
    async open(app) {
      await advanceToStep(app, "starter");
      await app.pressControl("checkbox", /^Kitchen, /);
      await app.pressControl("checkbox", /^Bathroom, /);
    },
  },
  {
    name: "tour-samples-done",
    async open(app) {
      await app.openSettings();
      await app.pressButton("Replay the tour");
      await app.pressControl("checkbox", "Text a friend");
      await app.pressControl("checkbox", "Water a plant");
    },
  },
];
