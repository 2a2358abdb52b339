import { PrivacyStep } from "./PrivacyStep";
import { SectionsStep } from "./SectionsStep";
import type { Step } from "./StepNavigator";
import { WelcomeStep } from "./WelcomeStep";

export const TOUR_STEPS: Step[] = [
  { name: "Welcome", content: <WelcomeStep /> },
  { name: "Sections", content: <SectionsStep /> },
  { name: "Privacy", content: <PrivacyStep /> },
];
