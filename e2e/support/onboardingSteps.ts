import type { PreviewApp } from "./PreviewApp";

const STEP_INDEXES = { sections: 1, privacy: 2, look: 3, starter: 4 };

type StepName = keyof typeof STEP_INDEXES;

/** Expects the first step to be open. */
export async function advanceToStep(app: PreviewApp, step: StepName) {
  for (let index = 0; index < STEP_INDEXES[step]; index++) await app.pressButton("Next");
}

export async function returnToFirstStep(app: PreviewApp, currentStep: StepName) {
  for (let index = STEP_INDEXES[currentStep]; index > 0; index--) await app.pressButton("Back");
}
