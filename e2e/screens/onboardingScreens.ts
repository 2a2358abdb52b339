import type { ScreenDefinition } from "../support/screenDefinition";

export const ONBOARDING_SCREENS: ScreenDefinition[] = [];
